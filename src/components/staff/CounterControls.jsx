import { View } from "react-native";
import { canApplyAction, MAX_RECALL_COUNT } from "../../../domain/tokens";
import { useConnection } from "../../hooks/useConnection";
import { useSession } from "../../hooks/useSession";
import { styles } from "../../styles/staff/CounterControls.styles";
import Button from "../Button";
import ButtonRow from "../ButtonRow";

const NEXT_STEP_BY_STATUS = {
  called: { actionName: "serveToken", label: "Serve", icon: "play" },
  serving: { actionName: "completeToken", label: "Done", icon: "checkmark" },
};

/** The buttons of a counter that the member may use. `actions` is the result of useCounterActions. */
export default function CounterControls({ token, hasWaitingTokens, actions, onTransfer, onCancel }) {
  const { businessDate } = useSession().company;
  const { isOnline } = useConnection();

  /** A locked button keeps its color, so that the controls do not flicker at each tap. */
  function getButtonProps(actionName, isAllowed = canApplyAction(token, actionName, businessDate)) {
    return {
      isDisabled: !isAllowed || !isOnline,
      isLocked: actions.isLocked,
      isLoading: actions.pendingActionName === actionName,
      onPress: () => actions.runAction(actionName, { tokenId: token?.id }),
    };
  }

  const callNextProps = { variant: "accent", size: "large", label: "Call Next" };
  if (!token)
    return <Button {...callNextProps} icon="megaphone" {...getButtonProps("callNextToken", hasWaitingTokens)} />;

  const { actionName, ...nextStepProps } = NEXT_STEP_BY_STATUS[token.status];
  const secondaryProps = { variant: "secondary", size: "compact", style: styles.secondary };
  return (
    <>
      {canApplyAction(token, "cancelToken", businessDate) ? (
        <Button {...secondaryProps} label="Cancel token" {...getButtonProps("cancelToken")} onPress={onCancel} />
      ) : (
        <ButtonRow>
          <Button
            {...secondaryProps}
            icon="refresh"
            label={token.recallCount > 0 ? `Recall ${token.recallCount}/${MAX_RECALL_COUNT}` : "Recall"}
            {...getButtonProps("recallToken")}
          />
          <Button {...secondaryProps} icon="person-remove-outline" label="No-show" {...getButtonProps("markNoShow")} />
          <Button
            {...secondaryProps}
            icon="swap-horizontal"
            label="Transfer"
            {...getButtonProps("transferToken")}
            onPress={onTransfer}
          />
        </ButtonRow>
      )}
      <View style={styles.mainRow}>
        <Button {...callNextProps} isDisabled style={styles.callNext} />
        <Button
          variant="accent"
          size="large"
          {...nextStepProps}
          {...getButtonProps(actionName)}
          style={styles.nextStep}
        />
      </View>
    </>
  );
}
