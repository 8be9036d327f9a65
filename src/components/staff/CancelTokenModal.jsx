import { useRuntime } from "../../hooks/useRuntime";
import ConfirmModal from "../ConfirmModal";

export default function CancelTokenModal({ token, onClose }) {
  const { api } = useRuntime();
  return (
    <ConfirmModal
      isVisible={Boolean(token)}
      title={`Cancel ${token?.label}?`}
      message="It leaves the queue and can't be brought back."
      confirmLabel="Cancel token"
      cancelLabel="Keep token"
      onConfirm={() => api.queue.cancelToken({ tokenId: token.id })}
      onClose={onClose}
    />
  );
}
