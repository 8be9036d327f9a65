import { countPlanMembers } from "../../domain/invites";
import { useCurrentTime } from "./useCurrentTime";
import { useDepartments } from "./useDepartments";
import { useDisplays } from "./useDisplays";
import { useInvites } from "./useInvites";
import { combineResults } from "./useLiveData";
import { useMembers } from "./useMembers";

const INVITE_EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** For admins. `usage` has the count that each of the Free plan's resource limits applies to. */
export function usePlanUsage() {
  const { departments, ...departmentsResult } = useDepartments();
  const { members, ...membersResult } = useMembers();
  const { invites, ...invitesResult } = useInvites();
  const { displays, ...displaysResult } = useDisplays();
  const nowMs = useCurrentTime(INVITE_EXPIRY_CHECK_INTERVAL_MS);

  return {
    ...combineResults([departmentsResult, membersResult, invitesResult, displaysResult]),
    usage: {
      departments: departments.length,
      members: countPlanMembers({ members, invites }, nowMs),
      displays: displays.length,
    },
  };
}
