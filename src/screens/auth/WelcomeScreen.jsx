import { View } from "react-native";
import EmailStep from "../../components/auth/EmailStep";
import SocialSignInButtons from "../../components/auth/SocialSignInButtons";
import WelcomeLayout from "../../components/auth/WelcomeLayout";
import ListCard from "../../components/ListCard";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PrefixBadge from "../../components/PrefixBadge";
import { useDeviceSettings } from "../../hooks/useDeviceSettings";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import { getErrorMessage } from "../../lib/errorMessages";
import { styles } from "../../styles/auth/WelcomeScreen.styles";

export default function WelcomeScreen({ navigation }) {
  const { api } = useRuntime();
  const { signOutReason } = useSession();
  const { updateSettings } = useDeviceSettings();

  return (
    <WelcomeLayout>
      {signOutReason && (
        <Notice tone="warning" title="You were signed out" message={getErrorMessage({ reason: signOutReason })} />
      )}
      <EmailStep api={api} onCodeSent={(email) => navigation.navigate("VerifyCode", { email })} />
      <SocialSignInButtons />
      <View style={styles.displaySetup}>
        <ListCard>
          <ListRow
            aria-label="Set up as display"
            title="Set up as display"
            subtitle="Show the queue on this screen"
            leading={<PrefixBadge icon="tv" />}
            onPress={() => updateSettings({ mode: "display" })}
          />
        </ListCard>
      </View>
    </WelcomeLayout>
  );
}
