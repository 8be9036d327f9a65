import { useState } from "react";
import DataState from "../../components/DataState";
import HeaderAction from "../../components/HeaderAction";
import Screen from "../../components/Screen";
import ChangeCounterSheet from "../../components/staff/ChangeCounterSheet";
import CounterPicker from "../../components/staff/CounterPicker";
import CounterWorkspace from "../../components/staff/CounterWorkspace";
import NoDepartmentsState from "../../components/staff/NoDepartmentsState";
import { useCounterSelection } from "../../hooks/useCounterSelection";
import { useQueueWarmup } from "../../hooks/useQueueAction";

function SelectedCounter({ counter, department, groups, claimCounter }) {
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
      <CounterWorkspace key={counter.id} counter={counter} department={department} onClaim={claimCounter} />
      {isChanging && (
        <ChangeCounterSheet
          counter={counter}
          groups={groups}
          onClaim={claimCounter}
          onClose={() => setIsChanging(false)}
        />
      )}
    </Screen>
  );
}

export default function CounterScreen() {
  const selection = useCounterSelection();
  useQueueWarmup();

  if (selection.counter) return <SelectedCounter {...selection} />;
  return (
    <Screen title="Counter" subtitle="Choose where you're working">
      <DataState result={selection}>
        {() =>
          selection.groups.length > 0 ? (
            <CounterPicker groups={selection.groups} onClaim={selection.claimCounter} />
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
