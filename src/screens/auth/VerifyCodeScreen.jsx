import { signInWithCustomToken } from "firebase/auth";
import CodeStep from "../../components/auth/CodeStep";
import Screen from "../../components/Screen";
import { useRuntime } from "../../hooks/useRuntime";

export default function VerifyCodeScreen({ route }) {
  const { api, firebase } = useRuntime();
  return (
    <Screen title="Check your email">
      <CodeStep
        api={api}
        email={route.params.email}
        onCustomToken={(customToken) => signInWithCustomToken(firebase.auth, customToken)}
      />
    </Screen>
  );
}
