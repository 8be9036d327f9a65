import { useNavigation } from "@react-navigation/native";
import { DEFAULT_PRIORITY_OFFSET_MINUTES, updateDepartmentSchema } from "../../../domain/schemas/department";
import { useActionForm } from "../../hooks/useActionForm";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { usePlan } from "../../hooks/usePlan";
import { useRuntime } from "../../hooks/useRuntime";
import Button from "../Button";
import FormError from "../FormError";
import Notice from "../Notice";
import Screen from "../Screen";
import UnsavedChangesGuard from "../UnsavedChangesGuard";
import DepartmentFields from "./DepartmentFields";

const formSchema = updateDepartmentSchema.omit({ departmentId: true });

const NEW_DEPARTMENT_VALUES = {
  name: "",
  prefix: "",
  startNumber: "1",
  active: true,
  isPriorityEnabled: false,
  priorityOffsetMinutes: String(DEFAULT_PRIORITY_OFFSET_MINUTES),
  targetWaitMinutes: "",
  counters: [{ counterId: null, name: "Counter 1" }],
};

// Numbers become text, so that retyping a saved number is not an unsaved change.
function getFormValues(department, counters) {
  return {
    name: department.name,
    prefix: department.prefix,
    startNumber: String(department.startNumber),
    active: department.active,
    isPriorityEnabled: department.isPriorityEnabled,
    priorityOffsetMinutes: String(department.priorityOffsetMinutes),
    targetWaitMinutes: String(department.targetWaitMinutes ?? ""),
    counters: counters.map(({ id, name }) => ({ counterId: id, name })),
  };
}

/** Edits `department` and its `counters`, or creates a department if there is none. */
export default function DepartmentForm({ department, counters }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { api } = useRuntime();
  const { isCovered } = usePlan();
  const isReadOnly = Boolean(department) && !isCovered("departments", department.id);

  async function saveDepartment({ counters: editedCounters, ...settings }) {
    if (department) {
      await api.company.updateDepartment({ ...settings, departmentId: department.id, counters: editedCounters });
    } else {
      await api.company.createDepartment({ ...settings, counterNames: editedCounters.map(({ name }) => name) });
    }
    closeScreen();
  }

  const form = useActionForm({
    schema: formSchema,
    defaultValues: department ? getFormValues(department, counters) : NEW_DEPARTMENT_VALUES,
    onSubmit: saveDepartment,
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button variant="accent" label="Save department" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen
      title={department ? "Edit department" : "New department"}
      subtitle={department?.name}
      footer={!isReadOnly && footer}
    >
      {isReadOnly && (
        <Notice
          tone="readOnly"
          title="Read-only on the Free plan"
          message="Move it to the top of Departments, or get Pro, to use it again."
          actionLabel="See plans"
          onAction={() => navigation.navigate("Plan", { limit: "departments" })}
        />
      )}
      <DepartmentFields form={form} isDisabled={isReadOnly} />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
