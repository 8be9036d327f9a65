import { useState } from "react";
import { RESEND_COOLDOWN_SEC } from "../../../domain/signIn";
import { useAction } from "../../hooks/useAction";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useRuntime } from "../../hooks/useRuntime";
import Button from "../Button";
import Notice from "../Notice";
import Text from "../Text";

/** Counts down from the moment it mounts, which is when the first code was sent. */
export default function ResendCodeButton({ api, email, onCodeSent }) {
  const { getCurrentTime } = useRuntime();
  const nowMs = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(nowMs);
  const [notice, setNotice] = useState(null);
  const remainingSec = RESEND_COOLDOWN_SEC - Math.max(0, Math.floor((nowMs - sentAt) / 1000));

  const { run: resendCode, isPending } = useAction(
    async () => {
      await api.auth.requestCode({ email });
      setSentAt(getCurrentTime());
      setNotice({ tone: "success", message: "A new code is on its way. The earlier one no longer works." });
      onCodeSent();
    },
    { showError: (message) => setNotice({ tone: "failure", message }) },
  );

  return (
    <>
      {notice && <Notice {...notice} />}
      {remainingSec > 0 ? (
        <Text variant="caption" tone="muted" isCentered>
          {`No email? Check your spam folder.\nYou can ask for a new code in ${remainingSec} s.`}
        </Text>
      ) : (
        <Button variant="text" label="Send a new code" isLoading={isPending} onPress={resendCode} />
      )}
    </>
  );
}
