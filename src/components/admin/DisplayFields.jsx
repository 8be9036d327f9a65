import { useWatch } from "react-hook-form";
import { normalizeText } from "../../../domain/schemas/fields";
import { useBrand } from "../../hooks/useBrand";
import Card from "../Card";
import ChipGroup from "../ChipGroup";
import DepartmentPicker from "../DepartmentPicker";
import DisplayPreview from "../display/DisplayPreview";
import FormField from "../FormField";
import SwitchRow from "../SwitchRow";

const LAYOUT_OPTIONS = [
  { value: "split", label: "Calls and waiting" },
  { value: "calling_only", label: "Calls only" },
];

function LayoutPreview({ form }) {
  const brand = useBrand();
  const [layout, message] = useWatch({ control: form.control, name: ["layout", "message"] });
  return <DisplayPreview brand={brand} layout={layout} message={normalizeText(message)} />;
}

export default function DisplayFields({ form, isDisabled }) {
  const fieldProps = { form, isDisabled };
  return (
    <>
      <Card>
        <FormField {...fieldProps} name="name" label="Display name" placeholder="Waiting room, Main hall…" />
        <FormField {...fieldProps} name="departmentIds" component={DepartmentPicker} label="Departments to show" />
      </Card>
      <Card>
        <FormField {...fieldProps} name="layout" component={ChipGroup} label="Layout" options={LAYOUT_OPTIONS} />
        <LayoutPreview form={form} />
        <FormField
          {...fieldProps}
          name="message"
          label="Message line"
          placeholder="Open until 18:00 on weekdays"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          hint="Optional. Shown along the bottom of the screen."
        />
        <FormField
          {...fieldProps}
          name="isSpeechEnabled"
          component={SwitchRow}
          label="Spoken calls"
          hint="After the chime, the display says “B, zero five one, Counter 1”."
        />
      </Card>
    </>
  );
}
