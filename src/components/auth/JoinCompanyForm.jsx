import { useWatch } from "react-hook-form";
import { acceptInviteSchema, getDefaultDisplayName } from "../../../domain/schemas/member";
import { useActionForm } from "../../hooks/useActionForm";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import DeleteAccountButton from "../account/DeleteAccountButton";
import Button from "../Button";
import Card from "../Card";
import FormError from "../FormError";
import ListRow from "../ListRow";
import PrefixBadge from "../PrefixBadge";
import Screen from "../Screen";
import DisplayNameField from "./DisplayNameField";

export default function JoinCompanyForm({ invites, screenProps, onCreateCompany }) {
  const { api } = useRuntime();
  const { user } = useSession();
  const form = useActionForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteId: null, displayName: getDefaultDisplayName(user.email) },
    onSubmit: api.company.acceptInvite,
  });
  const selectedInviteId = useWatch({ control: form.control, name: "inviteId" });

  function joinCompany(inviteId) {
    form.setValue("inviteId", inviteId);
    form.submit();
  }

  return (
    <Screen title="You're invited" {...screenProps}>
      <DisplayNameField form={form} />
      <FormError form={form} />
      {invites.map(({ inviteId, companyName, role }) => (
        <Card key={inviteId}>
          <ListRow
            isCompact
            leading={<PrefixBadge icon="business" />}
            title={companyName}
            subtitle={role === "admin" ? "Invited you as an admin" : "Invited you as staff"}
          />
          <Button
            variant={invites.length === 1 ? "accent" : "primary"}
            label={`Join ${companyName}`}
            isLoading={form.isSubmitting && inviteId === selectedInviteId}
            onPress={() => joinCompany(inviteId)}
          />
        </Card>
      ))}
      <Button variant="secondary" label="Create my own company instead" onPress={onCreateCompany} />
      <DeleteAccountButton />
    </Screen>
  );
}
