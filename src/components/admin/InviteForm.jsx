import { useToast } from "react-native-toast-notifications";
import { INVITE_LIFETIME_DAYS } from "../../../domain/invites";
import { inviteMemberSchema } from "../../../domain/schemas/member";
import { useActionForm } from "../../hooks/useActionForm";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useRuntime } from "../../hooks/useRuntime";
import Button from "../Button";
import Card from "../Card";
import FormError from "../FormError";
import FormField from "../FormField";
import Screen from "../Screen";
import UnsavedChangesGuard from "../UnsavedChangesGuard";
import MemberFields from "./MemberFields";

export default function InviteForm({ departments }) {
  const closeScreen = useCloseScreen();
  const { api } = useRuntime();
  const toast = useToast();
  const form = useActionForm({
    schema: inviteMemberSchema,
    defaultValues: { email: "", role: "staff", departmentIds: departments.length === 1 ? [departments[0].id] : [] },
    async onSubmit(invite) {
      await api.company.inviteMember(invite);
      toast.show(`Invite sent to ${invite.email}.`, { type: "success" });
      closeScreen();
    },
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button
        variant="accent"
        icon="paper-plane"
        label="Send invite"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title="New invite" subtitle="Add someone to your team" footer={footer}>
      <Card>
        <FormField
          form={form}
          name="email"
          label="Email"
          icon="mail-outline"
          placeholder="name@company.com"
          hint={`They sign in with this address and have ${INVITE_LIFETIME_DAYS} days to join.`}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <MemberFields form={form} />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
