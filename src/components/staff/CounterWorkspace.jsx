import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useConnection } from "../../hooks/useConnection";
import { useCounterActions } from "../../hooks/useCounterActions";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { combineResults } from "../../hooks/useLiveData";
import { useSession } from "../../hooks/useSession";
import { useTokensAtCounters, useWaitingTokens } from "../../hooks/useTokens";
import { styles } from "../../styles/staff/CounterWorkspace.styles";
import Button from "../Button";
import DataState from "../DataState";
import EmptyState from "../EmptyState";
import CancelTokenModal from "./CancelTokenModal";
import CounterControls from "./CounterControls";
import CounterStatus from "./CounterStatus";
import NoShowList from "./NoShowList";
import TakeoverModal from "./TakeoverModal";
import TokenMenu from "./TokenMenu";
import TransferSheet from "./TransferSheet";
import WaitingList from "./WaitingList";

/** Claims a counter that another member holds, or that was left with a token. */
function ClaimButton({ counter, onClaim }) {
  const { isOnline } = useConnection();
  const [occupiedCounter, setOccupiedCounter] = useState(null);
  const { run: claimCounter, isPending } = useAction(() => onClaim(counter));
  return (
    <>
      <Button
        variant="accent"
        size="large"
        label={counter.staffUserId ? "Take over counter" : "Open counter"}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={counter.staffUserId ? () => setOccupiedCounter(counter) : claimCounter}
      />
      <TakeoverModal counter={occupiedCounter} onClaim={onClaim} onClose={() => setOccupiedCounter(null)} />
    </>
  );
}

/** On a phone the controls are under the list, within thumb reach. On a wide screen they have their own column. */
function WorkspaceLayout({ status, isIdle, controls, listProps }) {
  if (!useIsWideLayout()) {
    return (
      <>
        <WaitingList {...listProps} header={status} />
        <View style={[styles.controls, styles.pinnedControls]}>{controls}</View>
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.column} contentContainerStyle={styles.counterColumn}>
        {status}
        {isIdle && (
          <View style={styles.idleCard}>
            <EmptyState icon="megaphone-outline" title="No current token" message="The token you call appears here." />
          </View>
        )}
        <View style={styles.controls}>{controls}</View>
      </ScrollView>
      <View style={styles.column}>
        <WaitingList {...listProps} />
      </View>
    </View>
  );
}

/** The current token, the waiting list and the controls of one counter. */
export default function CounterWorkspace({ counter, department, onClaim }) {
  const { member } = useSession();
  const { isOnline } = useConnection();
  const waitingResult = useWaitingTokens();
  const calledResult = useTokensAtCounters(department.id);
  const actions = useCounterActions(counter.id);
  const [menuToken, setMenuToken] = useState(null);
  const [tokenToTransfer, setTokenToTransfer] = useState(null);
  const [tokenToCancel, setTokenToCancel] = useState(null);

  const waitingTokens = waitingResult.getQueue(department.id);
  const token = calledResult.tokens.find(({ counterId }) => counterId === counter.id);
  const needsClaim = counter.staffUserId !== member.id && Boolean(counter.staffUserId || counter.currentTokenId);

  function transferToken({ id, label }, target) {
    const parameters = { tokenId: id, targetDepartmentId: target.id };
    actions.runAction("transferToken", parameters, `${label} is now waiting in ${target.name}.`);
  }

  function requeueToken({ id, label }) {
    actions.runAction("requeueToken", { tokenId: id }, `${label} is back in the queue.`);
  }

  const menuActions = [
    {
      label: "Call now",
      icon: "megaphone-outline",
      description: token ? "Finish the current token first." : "Calls it ahead of its turn.",
      isDisabled: Boolean(token) || needsClaim || !isOnline || actions.isLocked,
      onPress: () => actions.runAction("callToken", { tokenId: menuToken.id }),
    },
    {
      label: "Transfer",
      icon: "swap-horizontal",
      isDisabled: !isOnline || actions.isLocked,
      onPress: () => setTokenToTransfer(menuToken),
    },
  ];
  const controls = needsClaim ? (
    <ClaimButton counter={counter} onClaim={onClaim} />
  ) : (
    <CounterControls
      token={token}
      hasWaitingTokens={waitingTokens.length > 0}
      actions={actions}
      onTransfer={() => setTokenToTransfer(token)}
      onCancel={() => setTokenToCancel(token)}
    />
  );
  const listProps = {
    department,
    tokens: waitingTokens,
    footer: <NoShowList departmentId={department.id} isLocked={actions.isLocked} onRequeue={requeueToken} />,
    onOpenMenu: setMenuToken,
  };

  return (
    <>
      <DataState result={combineResults([waitingResult, calledResult])}>
        {() => (
          <WorkspaceLayout
            status={<CounterStatus counter={counter} token={token} />}
            isIdle={!token}
            controls={controls}
            listProps={listProps}
          />
        )}
      </DataState>
      <TokenMenu token={menuToken} actions={menuActions} onClose={() => setMenuToken(null)} />
      <TransferSheet token={tokenToTransfer} onTransfer={transferToken} onClose={() => setTokenToTransfer(null)} />
      <CancelTokenModal token={tokenToCancel} onClose={() => setTokenToCancel(null)} />
    </>
  );
}
