import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { updateMemberSchema } from "../../../domain/schemas/member";
import { useActionForm } from "../../hooks/useActionForm";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { usePlan } from "../../hooks/usePlan";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import { listAssignedDepartmentIds, summarizeAssignment } from "../../lib/staffList";
import MemberRow from "../account/MemberRow";
import Button from "../Button";
import Card from "../Card";
import FormError from "../FormError";
import ListCard from "../ListCard";
import Notice from "../Notice";
import Screen from "../Screen";
import Section from "../Section";
import UnsavedChangesGuard from "../UnsavedChangesGuard";
import MemberAccessActions from "./MemberAccessActions";
import MemberFields from "./MemberFields";

export default function MemberForm({ member, departments, isLastAdmin }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { api } = useRuntime();
  const { user } = useSession();
  const { isCovered } = usePlan();
  const isSelf = member.id === user.userId;
  const isMemberCovered = isCovered("members", member.id);
  const isReadOnly = !isMemberCovered || !isCovered("members", user.userId);
  const isEditable = !isReadOnly && !isLastAdmin;

  const form = useActionForm({
    schema: updateMemberSchema,
    defaultValues: {
      userId: member.id,
      role: member.role,
      departmentIds: listAssignedDepartmentIds(member, departments),
    },
    async onSubmit(changes) {
      await api.company.updateMember(changes);
      // An admin who gives up the role loses the admin routes, which closes this screen.
      if (!isSelf || changes.role === "admin") closeScreen();
    },
  });
  const isSelfDemotion = useWatch({ control: form.control, name: "role" }) === "staff" && isSelf;

  const footer = (
    <>
      <FormError form={form} />
      <Button variant="accent" label="Save changes" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title="Edit member" subtitle={member.displayName} footer={isEditable && footer}>
      <ListCard>
        <MemberRow
          member={member}
          detail={!isEditable && summarizeAssignment(member, departments)}
          isSelf={isSelf}
          isReadOnly={!isMemberCovered}
        />
      </ListCard>
      {isLastAdmin && (
        <Notice title="You are the only admin" message="Make someone else an admin before you change your role." />
      )}
      {isReadOnly && !isLastAdmin && (
        <Notice
          tone="readOnly"
          title="Read-only on the Free plan"
          message="Disable or remove another member, or get Pro, to change this role and these departments."
          actionLabel="See plans"
          onAction={() => navigation.navigate("Plan", { limit: "members" })}
        />
      )}
      {isEditable && (
        <Card>
          <MemberFields form={form} />
        </Card>
      )}
      {isSelfDemotion && <Notice tone="warning" message="As staff you can no longer open Manage or Reports." />}
      {!isSelf && (
        <Section title="Access">
          <MemberAccessActions member={member} />
        </Section>
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isEditable && form.hasUnsavedChanges} />
    </Screen>
  );
}
