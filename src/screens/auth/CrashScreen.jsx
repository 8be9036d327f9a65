import FullScreenMessage from "../../components/auth/FullScreenMessage";
import Button from "../../components/Button";
import Text from "../../components/Text";

/** The fallback of the root error boundary. */
export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <FullScreenMessage>
      <Text variant="title" tone="inverse" role="heading" isCentered>
        Something went wrong
      </Text>
      <Text tone="inverse" isCentered>
        Your queue and its tokens are safe.
      </Text>
      <Button variant="accent" icon="refresh" label="Reopen Callboard" onPress={() => resetErrorBoundary()} />
    </FullScreenMessage>
  );
}
