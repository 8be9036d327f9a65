import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import ConfirmModal from "./ConfirmModal";

/** Asks before the Back button, the Back gesture or Android's Back leaves a form that has unsaved changes. */
export default function UnsavedChangesGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmModal
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}
