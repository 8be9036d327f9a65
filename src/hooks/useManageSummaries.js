import { summarizeDepartments, summarizeDisplays, summarizePlan, summarizeStaff } from "../lib/manageSummaries";
import { useCounters } from "./useCounters";
import { useCurrentTime } from "./useCurrentTime";
import { useDepartments } from "./useDepartments";
import { useDisplays } from "./useDisplays";
import { useInvites } from "./useInvites";
import { useMembers } from "./useMembers";
import { usePlan } from "./usePlan";
import { useSession } from "./useSession";

const REFRESH_INTERVAL_MS = 30_000;

function areLoaded(...results) {
  return results.every(({ isLoading, error }) => !isLoading && !error);
}

/** The subtitles of the Manage screen. Each describes its screen until its data has loaded. */
export function useManageSummaries() {
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const { company } = useSession();
  const { isPro } = usePlan();
  const { departments, ...departmentsResult } = useDepartments();
  const { counters, ...countersResult } = useCounters();
  const { members, ...membersResult } = useMembers();
  const { invites, ...invitesResult } = useInvites();
  const { displays, isStatusKnown } = useDisplays();

  return {
    departments: areLoaded(departmentsResult, countersResult)
      ? summarizeDepartments(departments, counters)
      : "Queues and counters",
    staff: areLoaded(membersResult, invitesResult) ? summarizeStaff(members, invites, nowMs) : "Members and invites",
    displays: isStatusKnown ? summarizeDisplays(displays, nowMs) : "TVs that show the queue",
    plan: summarizePlan(company, isPro),
  };
}
