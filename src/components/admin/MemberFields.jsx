import { useWatch } from "react-hook-form";
import ChipGroup from "../ChipGroup";
import DepartmentPicker from "../DepartmentPicker";
import FormField from "../FormField";

const ROLE_OPTIONS = [
  { value: "staff", label: "Staff", icon: "person-outline" },
  { value: "admin", label: "Admin", icon: "shield-checkmark-outline" },
];

const ROLE_HINTS = {
  staff: "Issues and calls tokens in the departments you choose.",
  admin: "Works in every department, sees reports, and manages staff, displays and the plan.",
};

/** The `role` and `departmentIds` fields of an invite or a member. */
export default function MemberFields({ form }) {
  const [role, departmentIds] = useWatch({ control: form.control, name: ["role", "departmentIds"] });
  return (
    <>
      <FormField
        form={form}
        name="role"
        component={ChipGroup}
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[role]}
      />
      {role === "staff" && (
        <FormField
          form={form}
          name="departmentIds"
          component={DepartmentPicker}
          hint={departmentIds.length === 0 && "Without a department they cannot issue or call tokens."}
        />
      )}
    </>
  );
}
