import { useState } from "react";
import { useToast } from "react-native-toast-notifications";
import { FREE_PLAN_LIMITS } from "../../../domain/plan";
import ActionMenu from "../../components/ActionMenu";
import DisplayRow from "../../components/admin/DisplayRow";
import Button from "../../components/Button";
import ConfirmModal from "../../components/ConfirmModal";
import DataState from "../../components/DataState";
import EmptyState from "../../components/EmptyState";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import VirtualizedListCard from "../../components/VirtualizedListCard";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDepartments } from "../../hooks/useDepartments";
import { useDisplays } from "../../hooks/useDisplays";
import { combineResults } from "../../hooks/useLiveData";
import { usePlan } from "../../hooks/usePlan";
import { useRuntime } from "../../hooks/useRuntime";

const STATUS_INTERVAL_MS = 10_000;

export default function DisplaysScreen({ navigation }) {
  const { api } = useRuntime();
  const { displays, isStatusKnown, ...displaysResult } = useDisplays();
  const { departments, ...departmentsResult } = useDepartments();
  const { isPro, isCovered } = usePlan();
  const nowMs = useCurrentTime(STATUS_INTERVAL_MS);
  const toast = useToast();
  const [menuDisplay, setMenuDisplay] = useState(null);
  const [displayToUnpair, setDisplayToUnpair] = useState(null);
  const isReadOnly = ({ id }) => !isCovered("displays", id);
  const openPlan = () => navigation.navigate("Plan", { limit: "displays" });
  const openForm = (parameters) => navigation.navigate("DisplayForm", parameters);

  function addDisplay() {
    if (!isPro && displays.length >= FREE_PLAN_LIMITS.displays) openPlan();
    else openForm({});
  }

  async function unpairDisplay() {
    await api.company.unpairDisplay({ displayId: displayToUnpair.id });
    toast.show(`${displayToUnpair.name} was unpaired.`, { type: "success" });
  }

  function listMenuActions(display) {
    return [
      !isReadOnly(display) && {
        label: "Edit",
        icon: "create-outline",
        onPress: () => openForm({ displayId: display.id }),
      },
      !isReadOnly(display) && {
        label: "Replace screen",
        icon: "swap-horizontal",
        description: "Move these settings to another TV or tablet",
        onPress: () => openForm({ replacesDisplayId: display.id }),
      },
      { label: "Unpair", icon: "unlink-outline", isDestructive: true, onPress: () => setDisplayToUnpair(display) },
    ];
  }

  function renderDisplay({ item: display }) {
    return (
      <DisplayRow
        display={display}
        departments={departments}
        nowMs={nowMs}
        isStatusKnown={isStatusKnown}
        isReadOnly={isReadOnly(display)}
        onPress={() => openForm({ displayId: display.id })}
        onOpenMenu={() => setMenuDisplay(display)}
      />
    );
  }

  const readOnlyNotice = displays.some(isReadOnly) && (
    <Notice
      tone="readOnly"
      message="On the Free plan only the first display shows the queue. Unpair it to use the next one instead."
      actionLabel="See plans"
      onAction={openPlan}
    />
  );
  const emptyState = (
    <EmptyState
      icon="tv-outline"
      title="No displays yet"
      message="Open Callboard on a TV or tablet and choose “Set up as display”. Then add it here with its code."
      actionLabel="Add display"
      actionIcon="add"
      onAction={addDisplay}
    />
  );

  return (
    <Screen
      title="Displays"
      subtitle="Screens that show the queue"
      isScrollable={false}
      footer={displays.length > 0 && <Button variant="accent" icon="add" label="Add display" onPress={addDisplay} />}
    >
      <DataState result={combineResults([displaysResult, departmentsResult])}>
        {() => (
          <VirtualizedListCard
            data={displays}
            renderItem={renderDisplay}
            header={readOnlyNotice}
            emptyState={emptyState}
          />
        )}
      </DataState>
      {menuDisplay && (
        <ActionMenu
          isVisible
          onClose={() => setMenuDisplay(null)}
          title={menuDisplay.name}
          actions={listMenuActions(menuDisplay)}
        />
      )}
      {displayToUnpair && (
        <ConfirmModal
          isVisible
          onClose={() => setDisplayToUnpair(null)}
          title={`Unpair ${displayToUnpair.name}?`}
          message="It stops showing the queue at once, and shows a new pairing code."
          confirmLabel="Unpair display"
          onConfirm={unpairDisplay}
        />
      )}
    </Screen>
  );
}
