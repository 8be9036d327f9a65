import { useState } from "react";
import DataState from "../../components/DataState";
import HeaderAction from "../../components/HeaderAction";
import Screen from "../../components/Screen";
import ChangeCounterSheet from "../../components/staff/ChangeCounterSheet";
import CounterPicker from "../../components/staff/CounterPicker";
import CounterWorkspace from "../../components/staff/CounterWorkspace";
import NoDepartmentsState from "../../components/staff/NoDepartmentsState";
import TakeoverModal from "../../components/staff/TakeoverModal";
import { useCounterSelection } from "../../hooks/useCounterSelection";
import { useQueueWarmup } from "../../hooks/useQueueAction";

function SelectedCounter({ selection: { counter, department, groups }, ...claimProps }) {
  const [isChanging, setIsChanging] = useState(false);
  const changeAction = (
    <HeaderAction
      label="Change"
      aria-label="Change counter"
      trailingIcon="chevron-down"
      onPress={() => setIsChanging(true)}
    />
  );
  return (
    <Screen title={counter.name} subtitle={department.name} headerAction={changeAction} isScrollable={false} isWide>
      <CounterWorkspace key={counter.id} counter={counter} department={department} {...claimProps} />
      {isChanging && (
        <ChangeCounterSheet counter={counter} groups={groups} {...claimProps} onClose={() => setIsChanging(false)} />
      )}
    </Screen>
  );
}

function CounterChoice({ selection, ...claimProps }) {
  return (
    <Screen title="Counter" subtitle="Choose where you're working">
      <DataState result={selection}>
        {() =>
          selection.groups.length > 0 ? (
            <CounterPicker groups={selection.groups} {...claimProps} />
          ) : (
            <NoDepartmentsState
              title="No counters yet"
              adminMessage="Add a department with a counter to start calling."
            />
          )
        }
      </DataState>
    </Screen>
  );
}

export default function CounterScreen() {
  const selection = useCounterSelection();
  const [counterToTakeOver, setCounterToTakeOver] = useState(null);
  useQueueWarmup();

  const Content = selection.counter ? SelectedCounter : CounterChoice;
  return (
    <>
      <Content selection={selection} onClaim={selection.claimCounter} onTakeOver={setCounterToTakeOver} />
      <TakeoverModal
        counter={counterToTakeOver}
        onClaim={selection.claimCounter}
        onClose={() => setCounterToTakeOver(null)}
      />
    </>
  );
}
