import { useState } from "react";
import { useConnection } from "../../hooks/useConnection";
import { useDisplayExit } from "../../hooks/useDisplayExit";
import { useTimeout } from "../../hooks/useTimeout";
import CodeStep from "../auth/CodeStep";
import EmailStep from "../auth/EmailStep";
import SocialSignInButtons from "../auth/SocialSignInButtons";
import Button from "../Button";
import Notice from "../Notice";
import Sheet from "../Sheet";
import Text from "../Text";

// The prompt covers the board, so it closes when abandoned. An email can take minutes to arrive.
const EMAIL_STEP_TIMEOUT_MS = 2 * 60 * 1000;
const CODE_STEP_TIMEOUT_MS = 5 * 60 * 1000;

/** Asks for the sign-in of an admin, and then unpairs this device. Mount it to open it. */
export default function ExitPrompt({ onClose }) {
  const { isOnline } = useConnection();
  const { api, auth, exitDisplayMode, exitWithCustomToken } = useDisplayExit();
  const [email, setEmail] = useState(null);
  useTimeout(onClose, email ? CODE_STEP_TIMEOUT_MS : EMAIL_STEP_TIMEOUT_MS);

  const emailStep = (
    <>
      <Text tone="secondary">Sign in as an admin to exit. This unpairs the screen.</Text>
      <EmailStep api={api} onCodeSent={setEmail} />
      <SocialSignInButtons auth={auth} onSignedIn={exitDisplayMode} />
    </>
  );
  const codeStep = (
    <>
      <CodeStep api={api} email={email} onCustomToken={exitWithCustomToken} />
      <Button variant="text" label="Use another email" onPress={() => setEmail(null)} />
    </>
  );

  return (
    <Sheet isVisible onClose={onClose} title="Exit display mode">
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="This screen is offline"
          message="Signing in needs a connection. Check the network, then try again."
        />
      )}
      {email ? codeStep : emailStep}
      <Button variant="secondary" label="Keep showing the queue" hasTVPreferredFocus onPress={onClose} />
    </Sheet>
  );
}
