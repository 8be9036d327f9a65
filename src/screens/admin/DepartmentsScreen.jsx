import { useState } from "react";
import { FREE_PLAN_LIMITS } from "../../../domain/plan";
import DepartmentActions from "../../components/admin/DepartmentActions";
import DepartmentRow from "../../components/admin/DepartmentRow";
import Button from "../../components/Button";
import DataState from "../../components/DataState";
import EmptyState from "../../components/EmptyState";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import VirtualizedListCard from "../../components/VirtualizedListCard";
import { useCounters } from "../../hooks/useCounters";
import { useDepartments } from "../../hooks/useDepartments";
import { combineResults } from "../../hooks/useLiveData";
import { usePlan } from "../../hooks/usePlan";

export default function DepartmentsScreen({ navigation }) {
  const { departments, ...departmentsResult } = useDepartments();
  const { counters, ...countersResult } = useCounters();
  const { isPro, isCovered } = usePlan();
  const [menu, setMenu] = useState({ department: null, openCount: 0 });
  const hasReadOnlyDepartments = departments.some(({ id }) => !isCovered("departments", id));

  function openPlan() {
    navigation.navigate("Plan", { limit: "departments" });
  }

  function addDepartment() {
    if (!isPro && departments.length >= FREE_PLAN_LIMITS.departments) openPlan();
    else navigation.navigate("DepartmentForm", {});
  }

  function renderDepartment({ item: department }) {
    return (
      <DepartmentRow
        department={department}
        counterCount={counters.filter(({ departmentId }) => departmentId === department.id).length}
        isReadOnly={!isCovered("departments", department.id)}
        onPress={() => navigation.navigate("DepartmentForm", { departmentId: department.id })}
        onOpenMenu={() => setMenu({ department, openCount: menu.openCount + 1 })}
      />
    );
  }

  return (
    <Screen
      title="Departments"
      subtitle="Each one has its own queue"
      isScrollable={false}
      footer={
        departments.length > 0 && <Button variant="accent" icon="add" label="Add department" onPress={addDepartment} />
      }
    >
      <DataState result={combineResults([departmentsResult, countersResult])}>
        {() => (
          <VirtualizedListCard
            data={departments}
            renderItem={renderDepartment}
            header={
              hasReadOnlyDepartments && (
                <Notice
                  tone="readOnly"
                  message="On the Free plan only the first department issues tokens. Move another to the top to use it instead."
                  actionLabel="See plans"
                  onAction={openPlan}
                />
              )
            }
            emptyState={
              <EmptyState
                icon="business-outline"
                title="No departments yet"
                message="A department is one queue, such as Billing or Pharmacy, with its own numbers and counters."
                actionLabel="Add department"
                actionIcon="add"
                onAction={addDepartment}
              />
            }
          />
        )}
      </DataState>
      {menu.department && (
        <DepartmentActions key={menu.openCount} department={menu.department} departments={departments} />
      )}
    </Screen>
  );
}
