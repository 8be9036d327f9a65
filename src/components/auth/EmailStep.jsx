import { requestCodeSchema } from "../../../domain/schemas/signIn";
import { useActionForm } from "../../hooks/useActionForm";
import Button from "../Button";
import FormError from "../FormError";
import FormField from "../FormField";

/** Asks for an email address and sends a sign-in code to it through `api`. */
export default function EmailStep({ api, defaultEmail = "", onCodeSent }) {
  async function requestCode({ email }) {
    try {
      await api.auth.requestCode({ email });
    } catch (error) {
      // The code of the previous request is still valid.
      if (error.reason !== "RESEND_COOLDOWN") throw error;
    }
    onCodeSent(email);
  }

  const form = useActionForm({
    schema: requestCodeSchema,
    defaultValues: { email: defaultEmail },
    onSubmit: requestCode,
  });
  return (
    <>
      <FormField
        form={form}
        name="email"
        label="Work email"
        icon="mail-outline"
        placeholder="you@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button label="Email me a code" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
