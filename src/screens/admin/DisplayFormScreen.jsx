import { useState } from "react";
import DisplayForm from "../../components/admin/DisplayForm";
import DataState from "../../components/DataState";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import { useDepartments } from "../../hooks/useDepartments";
import { useDisplays } from "../../hooks/useDisplays";
import { combineResults } from "../../hooks/useLiveData";

const TITLE_BY_MODE = { add: "Add display", edit: "Edit display", replace: "Replace screen" };

function getFormMode({ displayId, replacesDisplayId }) {
  if (replacesDisplayId) return "replace";
  return displayId ? "edit" : "add";
}

function LoadedScreen({ mode, displayId, displays, departments, navigation }) {
  // Read once: a replacement deletes the old display while its form is still submitting.
  const [display] = useState(displays.find(({ id }) => id === displayId));
  const title = TITLE_BY_MODE[mode];

  if (displayId && !display) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="unlink-outline"
          title="This display was unpaired"
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  if (departments.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="business-outline"
          title="Add a department first"
          message="A display shows the queue of one or more departments."
          actionLabel="Add department"
          actionIcon="add"
          onAction={() => navigation.navigate("DepartmentForm", {})}
        />
      </Screen>
    );
  }
  return (
    <DisplayForm mode={mode} title={title} display={display} displayCount={displays.length} departments={departments} />
  );
}

export default function DisplayFormScreen({ navigation, route: { params = {} } }) {
  const { displays, ...displaysResult } = useDisplays();
  const { departments, ...departmentsResult } = useDepartments();
  const result = combineResults([displaysResult, departmentsResult]);
  const mode = getFormMode(params);

  if (result.isLoading || result.error) {
    return (
      <Screen title={TITLE_BY_MODE[mode]}>
        <DataState result={result} />
      </Screen>
    );
  }
  return (
    <LoadedScreen
      mode={mode}
      displayId={params.displayId ?? params.replacesDisplayId}
      displays={displays}
      departments={departments}
      navigation={navigation}
    />
  );
}
