import { useToast } from "react-native-toast-notifications";
import { updateDisplayNameSchema } from "../../../domain/schemas/member";
import { useActionForm } from "../../hooks/useActionForm";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import DisplayNameField from "../auth/DisplayNameField";
import Button from "../Button";
import Card from "../Card";
import FormError from "../FormError";
import UnsavedChangesGuard from "../UnsavedChangesGuard";

export default function DisplayNameForm() {
  const { api } = useRuntime();
  const { member } = useSession();
  const toast = useToast();
  const form = useActionForm({
    schema: updateDisplayNameSchema,
    defaultValues: { displayName: member.displayName },
    async onSubmit({ displayName }) {
      await api.member.updateDisplayName(displayName);
      toast.show("Your name was saved.", { type: "success" });
    },
  });

  return (
    <Card>
      <DisplayNameField form={form} />
      <FormError form={form} />
      {form.formState.isDirty && (
        <Button variant="accent" label="Save name" isLoading={form.isSubmitting} onPress={form.submit} />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Card>
  );
}
