import DepartmentForm from "../../components/admin/DepartmentForm";
import DataState from "../../components/DataState";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import { useCounters } from "../../hooks/useCounters";
import { useDepartments } from "../../hooks/useDepartments";
import { combineResults } from "../../hooks/useLiveData";

export default function DepartmentFormScreen({ navigation, route }) {
  const departmentId = route.params?.departmentId;
  const { departments, ...departmentsResult } = useDepartments();
  const { counters, ...countersResult } = useCounters();
  const department = departments.find(({ id }) => id === departmentId);

  if (!departmentId) return <DepartmentForm />;
  if (department && !countersResult.isLoading && !countersResult.error) {
    return (
      <DepartmentForm
        department={department}
        counters={counters.filter((counter) => counter.departmentId === departmentId)}
      />
    );
  }
  return (
    <Screen title="Edit department">
      <DataState result={combineResults([departmentsResult, countersResult])}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title="This department was deleted"
            message="Its history stays in your reports."
            actionLabel="Go back"
            onAction={() => navigation.goBack()}
          />
        )}
      </DataState>
    </Screen>
  );
}
