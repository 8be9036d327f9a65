import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { ActivityIndicator } from "react-native";
import FullScreenMessage from "../../components/auth/FullScreenMessage";
import DisplayView from "../../components/display/DisplayView";
import ExitCorners from "../../components/display/ExitCorners";
import ExitPrompt from "../../components/display/ExitPrompt";
import Text from "../../components/Text";
import { useBackButton } from "../../hooks/useBackButton";
import { useBoardQueries } from "../../hooks/useBoardData";
import { useDisplayHeartbeat } from "../../hooks/useDisplayHeartbeat";
import { useRuntime } from "../../hooks/useRuntime";
import { useTimeout } from "../../hooks/useTimeout";
import { colors } from "../../styles/theme";

const RESTART_DELAY_MS = 3000;

// Nobody attends a display, so it restarts by itself. The delay keeps a persistent error from using the whole CPU.
function RestartNotice({ resetErrorBoundary }) {
  useTimeout(resetErrorBoundary, RESTART_DELAY_MS);
  return (
    <FullScreenMessage>
      <ActivityIndicator size="large" color={colors.white} aria-hidden />
      <Text variant="display" tone="inverse" isCentered>
        Back in a moment
      </Text>
    </FullScreenMessage>
  );
}

// Mounted outside the error boundary, so that the view restarts from current data and not from what caused the error.
function BoardListeners() {
  useBoardQueries();
  return null;
}

export default function DisplayModeScreen() {
  const { KeepAwake, FullScreenLandscape } = useRuntime().platform.screen;
  const [isExitPromptOpen, setIsExitPromptOpen] = useState(false);
  const openExitPrompt = () => setIsExitPromptOpen(true);
  useBackButton(openExitPrompt);
  useDisplayHeartbeat();

  return (
    <>
      <KeepAwake />
      <FullScreenLandscape />
      <BoardListeners />
      <ErrorBoundary FallbackComponent={RestartNotice}>
        <DisplayView />
      </ErrorBoundary>
      <ExitCorners onHold={openExitPrompt} />
      {isExitPromptOpen && <ExitPrompt onClose={() => setIsExitPromptOpen(false)} />}
    </>
  );
}
