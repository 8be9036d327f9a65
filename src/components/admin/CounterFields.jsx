import { useFieldArray, useFormState } from "react-hook-form";
import { SIZE_LIMITS } from "../../../domain/limits";
import Button from "../Button";
import Card from "../Card";
import FormField from "../FormField";
import IconButton from "../IconButton";
import Notice from "../Notice";

function suggestCounterName(counters) {
  const usedNames = new Set(counters.map(({ name }) => name.trim().toLowerCase()));
  let number = counters.length + 1;
  while (usedNames.has(`counter ${number}`)) number += 1;
  return `Counter ${number}`;
}

/** Edits the `counters` of a department form. */
export default function CounterFields({ form, isDisabled }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "counters" });
  const { errors } = useFormState({ control: form.control, name: "counters" });
  const canAddCounter = !isDisabled && fields.length < SIZE_LIMITS.countersPerDepartment;

  function addCounter() {
    append({ counterId: null, name: suggestCounterName(form.getValues("counters")) }, { shouldFocus: false });
  }

  return (
    <Card title="Counters" detail="Desks, windows or rooms">
      {fields.map(({ id }, index) => (
        <FormField
          key={id}
          form={form}
          name={`counters.${index}.name`}
          label={`Name of counter ${index + 1}`}
          isLabelHidden
          autoCapitalize="words"
          isDisabled={isDisabled}
          trailing={
            !isDisabled && (
              <IconButton icon="trash-outline" label={`Remove counter ${index + 1}`} onPress={() => remove(index)} />
            )
          }
        />
      ))}
      {fields.length === 0 && <Notice tone="warning" message="Nobody can be called until there is a counter." />}
      {errors.counters?.message && <Notice tone="failure" message={errors.counters.message} />}
      {canAddCounter && <Button variant="secondary" icon="add" label="Add counter" onPress={addCounter} />}
    </Card>
  );
}
