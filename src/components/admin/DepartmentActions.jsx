import { useState } from "react";
import { useToast } from "react-native-toast-notifications";
import { useAction } from "../../hooks/useAction";
import { useRuntime } from "../../hooks/useRuntime";
import ActionMenu from "../ActionMenu";
import ConfirmModal from "../ConfirmModal";

/** The menu of one of `departments`, and the confirmations that follow it. It opens when it mounts. */
export default function DepartmentActions({ department, departments }) {
  const { api } = useRuntime();
  const toast = useToast();
  const [step, setStep] = useState("menu");
  const { id: departmentId, name } = department;
  const index = departments.findIndex(({ id }) => id === departmentId);

  // A sheet closes itself after its action, which may have opened the next one already.
  function getSheetProps(sheetStep) {
    return {
      isVisible: step === sheetStep,
      onClose: () => setStep((currentStep) => (currentStep === sheetStep ? null : currentStep)),
    };
  }

  const { run: moveToIndex } = useAction((targetIndex) => {
    const departmentIds = departments.map(({ id }) => id).filter((id) => id !== departmentId);
    departmentIds.splice(targetIndex, 0, departmentId);
    return api.company.reorderDepartments({ departmentIds });
  });

  async function closeQueue() {
    await api.queue.closeQueue({ departmentId });
    toast.show(`The ${name} queue was closed.`, { type: "success" });
  }

  async function archiveDepartment() {
    await api.company.archiveDepartment({ departmentId });
    toast.show(`${name} was deleted.`, { type: "success" });
  }

  async function archiveIfQueueIsEmpty() {
    try {
      await archiveDepartment();
    } catch (error) {
      if (error.reason !== "QUEUE_NOT_EMPTY") throw error;
      setStep("closeQueueAndDelete");
    }
  }

  async function closeQueueAndArchive() {
    await api.queue.closeQueue({ departmentId });
    await archiveDepartment();
  }

  const actions = [
    index > 1 && { label: "Move to top", icon: "push-outline", onPress: () => moveToIndex(0) },
    index > 0 && { label: "Move up", icon: "arrow-up", onPress: () => moveToIndex(index - 1) },
    index < departments.length - 1 && { label: "Move down", icon: "arrow-down", onPress: () => moveToIndex(index + 1) },
    {
      label: "Close queue",
      icon: "close-circle-outline",
      description: "Cancel every waiting and called token",
      onPress: () => setStep("closeQueue"),
    },
    { label: "Delete department", icon: "trash-outline", isDestructive: true, onPress: () => setStep("delete") },
  ];

  return (
    <>
      <ActionMenu {...getSheetProps("menu")} title={name} actions={actions} />
      <ConfirmModal
        {...getSheetProps("closeQueue")}
        title={`Close the ${name} queue?`}
        message="Every waiting and called token is cancelled. New tokens can still be issued, unless you make the department inactive."
        confirmLabel="Close queue"
        onConfirm={closeQueue}
      />
      <ConfirmModal
        {...getSheetProps("delete")}
        title={`Delete ${name}?`}
        message="It disappears from counters and displays. Its history stays in your reports."
        confirmLabel="Delete department"
        onConfirm={archiveIfQueueIsEmpty}
      />
      <ConfirmModal
        {...getSheetProps("closeQueueAndDelete")}
        title="Close the queue first"
        message={`${name} still has waiting or called tokens. Closing the queue cancels them.`}
        confirmLabel="Close queue and delete"
        onConfirm={closeQueueAndArchive}
      />
    </>
  );
}
