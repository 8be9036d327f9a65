import { useState } from "react";
import { useConnection } from "../../hooks/useConnection";
import { useTokenTickets } from "../../hooks/useTokenTickets";
import ActionMenu from "../ActionMenu";
import CancelTokenModal from "./CancelTokenModal";

/** The menu of a waiting `token`, or nothing if it is null. The screen's own `actions` come first. */
export default function TokenMenu({ token, actions = [], onClose }) {
  const { isOnline } = useConnection();
  const { printerConfig, reprintToken } = useTokenTickets();
  const [tokenToCancel, setTokenToCancel] = useState(null);

  const commonActions = [
    printerConfig && { label: "Reprint", icon: "print-outline", onPress: () => reprintToken(token) },
    {
      label: "Cancel token",
      icon: "close-circle-outline",
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () => setTokenToCancel(token),
    },
  ];
  return (
    <>
      <ActionMenu
        isVisible={Boolean(token)}
        title={[token?.label, token?.customerName].filter(Boolean).join(" · ")}
        actions={[...actions, ...commonActions]}
        onClose={onClose}
      />
      <CancelTokenModal token={tokenToCancel} onClose={() => setTokenToCancel(null)} />
    </>
  );
}
