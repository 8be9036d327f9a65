import { useState } from "react";
import { useConnection } from "../../hooks/useConnection";
import { useCounterActions } from "../../hooks/useCounterActions";
import { combineResults } from "../../hooks/useLiveData";
import { useSession } from "../../hooks/useSession";
import { useTokensAtCounters, useWaitingTokens } from "../../hooks/useTokens";
import DataState from "../DataState";
import CancelTokenModal from "./CancelTokenModal";
import ClaimCounterButton from "./ClaimCounterButton";
import CounterControls from "./CounterControls";
import CounterLayout from "./CounterLayout";
import CounterStatus from "./CounterStatus";
import NoShowList from "./NoShowList";
import TokenMenu from "./TokenMenu";
import TransferSheet from "./TransferSheet";

/** The current token, the waiting list and the controls of one counter. */
export default function CounterWorkspace({ counter, department, onClaim, onTakeOver }) {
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
    <ClaimCounterButton counter={counter} onClaim={onClaim} onTakeOver={onTakeOver} />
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
          <CounterLayout
            status={<CounterStatus counter={counter} token={token} />}
            currentTokenId={token?.id}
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
