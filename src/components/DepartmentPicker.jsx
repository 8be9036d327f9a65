import { useDepartments } from "../hooks/useDepartments";
import ChipGroup from "./ChipGroup";
import DataState from "./DataState";

const EMPTY_HINT = "There are no departments yet. Add one under Manage, then come back.";

/** Selects any number of departments. `value` is an array of ids. */
export default function DepartmentPicker({ label = "Departments", hint, ...fieldProps }) {
  const result = useDepartments();
  return (
    <DataState result={result}>
      {() => (
        <ChipGroup
          isMultiple
          label={label}
          hint={result.departments.length === 0 ? EMPTY_HINT : hint}
          options={result.departments.map(({ id, name }) => ({ value: id, label: name }))}
          {...fieldProps}
        />
      )}
    </DataState>
  );
}
