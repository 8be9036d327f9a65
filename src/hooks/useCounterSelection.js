import { useEffect } from "react";
import { canServeDepartment } from "../../domain/members";
import { useCounters } from "./useCounters";
import { useDepartments } from "./useDepartments";
import { useDeviceSettings } from "./useDeviceSettings";
import { combineResults } from "./useLiveData";
import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

/**
 * The counters that the member may use, grouped by department, and the one to show: the counter they hold, or else
 * the one this device remembers. Showing a remembered counter does not claim it.
 */
export function useCounterSelection() {
  const { api } = useRuntime();
  const { member } = useSession();
  const { settings, updateSettings } = useDeviceSettings();
  const departmentsResult = useDepartments();
  const countersResult = useCounters();

  const groups = departmentsResult.departments
    .filter(({ id }) => canServeDepartment(member, id))
    .map((department) => ({
      department,
      counters: countersResult.counters.filter(({ departmentId }) => departmentId === department.id),
    }))
    .filter(({ counters }) => counters.length > 0);
  const counters = groups.flatMap((group) => group.counters);
  const ownCounter = counters.find(({ staffUserId }) => staffUserId === member.id);
  const counter = ownCounter ?? counters.find(({ id }) => id === settings.lastCounterId);

  // Follows the claim, which may also have been made on the member's other device.
  const { id: lastCounterId, departmentId: lastDepartmentId } = ownCounter ?? {};
  useEffect(() => {
    if (lastCounterId) updateSettings({ lastCounterId, lastDepartmentId });
  }, [lastCounterId, lastDepartmentId, updateSettings]);

  function claimCounter({ id }, { forceTakeover = false } = {}) {
    return api.queue.claimCounter({ counterId: id, forceTakeover });
  }

  return {
    ...combineResults([departmentsResult, countersResult]),
    groups,
    counter,
    department: groups.find(({ department }) => department.id === counter?.departmentId)?.department,
    claimCounter,
  };
}
