import ConfirmModal from "../ConfirmModal";

/** Offers to resend an issueToken `request` whose outcome is unknown, or shows nothing if it is null. */
export default function UnansweredRequestModal({ request, onResend, onClose }) {
  return (
    <ConfirmModal
      isVisible={Boolean(request)}
      title="No answer from the server"
      message={`The ${request?.department.name} token may already be in the queue. Try again to get its number: that never issues it twice.`}
      confirmLabel="Try again"
      cancelLabel="Close"
      isDestructive={false}
      onConfirm={onResend}
      onClose={onClose}
    />
  );
}
