import { getErrorMessage } from "../lib/errorMessages";
import EmptyState from "./EmptyState";

const PERMISSION_REASONS = ["PERMISSION_DENIED", "ADMIN_REQUIRED", "DEPARTMENT_FORBIDDEN"];

export default function ErrorState({ error, onRetry }) {
  const isPermissionDenied = PERMISSION_REASONS.includes(error.reason);
  return (
    <EmptyState
      icon={isPermissionDenied ? "lock-closed-outline" : "alert-circle-outline"}
      title={isPermissionDenied ? "You don't have access" : "This didn't load"}
      message={getErrorMessage(error)}
      actionLabel="Try again"
      actionIcon="refresh"
      actionVariant="primary"
      onAction={onRetry}
    />
  );
}
