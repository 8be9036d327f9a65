import { useState } from "react";
import { View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useRuntime } from "../../hooks/useRuntime";
import { signInWithProvider } from "../../lib/socialSignIn";
import { styles } from "../../styles/auth/SocialSignInButtons.styles";
import Button from "../Button";
import Notice from "../Notice";
import Text from "../Text";

const BUTTON_PROPS_BY_PROVIDER_ID = {
  "apple.com": { label: "Continue with Apple", icon: "logo-apple" },
  "google.com": { label: "Continue with Google", icon: "logo-google" },
};

/**
 * One button per provider that this build offers. `auth` replaces the app's own Auth instance. `onSignedIn` receives
 * the UserCredential, and an error that it throws is shown below the buttons.
 */
export default function SocialSignInButtons({ auth, onSignedIn }) {
  const { firebase, platform } = useRuntime();
  const { socialSignIn } = platform;
  const [selectedProviderId, setSelectedProviderId] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const { run: signIn, isPending } = useAction(
    async (providerId) => {
      setSelectedProviderId(providerId);
      setErrorMessage(null);
      const userCredential = await signInWithProvider({ auth: auth ?? firebase.auth, socialSignIn, providerId });
      if (userCredential) await onSignedIn?.(userCredential);
    },
    { showError: setErrorMessage },
  );

  if (socialSignIn.providerIds.length === 0) return null;
  return (
    <View style={styles.container}>
      <View style={styles.divider}>
        <View style={styles.dividerLine} />
        <Text variant="caption" tone="muted">
          or
        </Text>
        <View style={styles.dividerLine} />
      </View>
      {socialSignIn.providerIds.map((providerId) => (
        <Button
          key={providerId}
          variant="secondary"
          {...BUTTON_PROPS_BY_PROVIDER_ID[providerId]}
          isLoading={isPending && providerId === selectedProviderId}
          onPress={() => signIn(providerId)}
        />
      ))}
      {errorMessage && <Notice tone="failure" message={errorMessage} />}
    </View>
  );
}
