import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { createDepartmentSchema } from "../../../domain/schemas/department";
import { formatLabel } from "../../../domain/tokens";
import { styles } from "../../styles/admin/DepartmentFields.styles";
import Card from "../Card";
import FormField from "../FormField";
import SwitchRow from "../SwitchRow";
import Text from "../Text";
import CounterFields from "./CounterFields";

const numberingSchema = createDepartmentSchema.pick({ prefix: true, startNumber: true });

function describeNumbering(values) {
  const { data } = numberingSchema.safeParse(values);
  if (!data) return "A token is the prefix and a number, like B001.";
  const [firstLabel, secondLabel] = [0, 1].map((offset) => formatLabel(data.prefix, data.startNumber + offset));
  return `Each day's tokens are ${firstLabel}, ${secondLabel} and so on.`;
}

export default function DepartmentFields({ form, isDisabled }) {
  const [prefix, startNumber, isPriorityEnabled] = useWatch({
    control: form.control,
    name: ["prefix", "startNumber", "isPriorityEnabled"],
  });
  const { errors } = useFormState({ control: form.control, name: "priorityOffsetMinutes" });
  const fieldProps = { form, isDisabled };

  return (
    <>
      <Card>
        <FormField
          {...fieldProps}
          name="name"
          label="Department name"
          placeholder="Billing, Pharmacy, Reception…"
          autoCapitalize="words"
        />
        <View style={styles.numbering}>
          <FormField
            {...fieldProps}
            name="prefix"
            label="Prefix"
            placeholder="1 to 3 letters"
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.numberingField}
          />
          <FormField
            {...fieldProps}
            name="startNumber"
            label="Start number"
            inputMode="numeric"
            style={styles.numberingField}
          />
        </View>
        <Text variant="caption" tone="muted">
          {describeNumbering({ prefix, startNumber })}
        </Text>
      </Card>
      <CounterFields {...fieldProps} />
      <Card>
        <FormField
          {...fieldProps}
          name="active"
          component={SwitchRow}
          isCompact
          label="Active"
          hint="Turn off to stop new tokens. Those waiting can still be called."
        />
        <FormField
          {...fieldProps}
          name="isPriorityEnabled"
          component={SwitchRow}
          isCompact
          label="Priority tokens"
          hint="For elderly, disabled or urgent visitors."
        />
        {(isPriorityEnabled || errors.priorityOffsetMinutes) && (
          <FormField
            {...fieldProps}
            name="priorityOffsetMinutes"
            label="Head start in minutes"
            hint="A priority token lines up as if it had arrived this much earlier."
            inputMode="numeric"
          />
        )}
        <FormField
          {...fieldProps}
          name="targetWaitMinutes"
          label="Target wait in minutes"
          placeholder="No target"
          hint="The Dashboard marks this department when someone waits longer."
          inputMode="numeric"
        />
      </Card>
    </>
  );
}
