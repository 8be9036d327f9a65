import ConfirmModal from "../ConfirmModal";

export default function TakeoverModal({ counter, onClaim, onClose }) {
  if (!counter) return null;
  const tokenNotice = counter.currentTokenId ? " The token at the counter becomes yours." : "";
  return (
    <ConfirmModal
      isVisible
      title={`Take over ${counter.name}?`}
      message={`${counter.staffName} is using this counter and will have to choose another.${tokenNotice}`}
      confirmLabel="Take over"
      isDestructive={false}
      onConfirm={() => onClaim(counter, { forceTakeover: true })}
      onClose={onClose}
    />
  );
}
