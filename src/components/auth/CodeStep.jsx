import { useState } from "react";
import { verifyCodeSchema } from "../../../domain/schemas/signIn";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "../../../domain/signIn";
import { useActionForm } from "../../hooks/useActionForm";
import { styles } from "../../styles/auth/CodeStep.styles";
import Button from "../Button";
import FormError from "../FormError";
import FormField from "../FormField";
import Text from "../Text";
import ResendCodeButton from "./ResendCodeButton";

/** Exchanges the code sent to `email` for a custom token through `api`, and awaits `onCustomToken`. */
export default function CodeStep({ api, email, onCustomToken }) {
  // A code works once, so its token is kept for the retry after `onCustomToken` fails.
  const [unusedToken, setUnusedToken] = useState(null);
  const form = useActionForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: "" },
    onSubmit: async (parameters) => {
      const customToken = unusedToken ?? (await api.auth.verifyCode(parameters)).customToken;
      setUnusedToken(customToken);
      await onCustomToken(customToken);
    },
  });

  // The TextInput has no maxLength, which would truncate a pasted code that contains spaces.
  function handleCodeChange(text) {
    const code = text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
    if (code === form.getValues("code")) return;
    form.setValue("code", code);
    form.clearErrors("code");
    if (code.length === SIGN_IN_CODE_LENGTH) form.submit();
  }

  function handleCodeSent() {
    setUnusedToken(null);
    form.reset({ email, code: "" });
  }

  return (
    <>
      <Text tone="secondary">
        We sent a code to <Text style={styles.email}>{email}</Text>. It works for {SIGN_IN_CODE_LIFETIME_MINUTES}{" "}
        minutes.
      </Text>
      <FormField
        form={form}
        name="code"
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.3}
        inputStyle={styles.codeInput}
        onChange={handleCodeChange}
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      <ResendCodeButton api={api} email={email} onCodeSent={handleCodeSent} />
    </>
  );
}
