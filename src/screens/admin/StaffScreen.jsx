import { useState } from "react";
import { countPlanMembers } from "../../../domain/invites";
import { FREE_PLAN_LIMITS } from "../../../domain/plan";
import MemberRow from "../../components/account/MemberRow";
import InviteRow from "../../components/admin/InviteRow";
import Button from "../../components/Button";
import DataState from "../../components/DataState";
import EmptyState from "../../components/EmptyState";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import VirtualizedListCard from "../../components/VirtualizedListCard";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDepartments } from "../../hooks/useDepartments";
import { useInvites } from "../../hooks/useInvites";
import { combineResults } from "../../hooks/useLiveData";
import { useMembers } from "../../hooks/useMembers";
import { usePlan } from "../../hooks/usePlan";
import { useSession } from "../../hooks/useSession";
import { summarizeStaff } from "../../lib/manageSummaries";
import { listStaffRows, summarizeAssignment } from "../../lib/staffList";

const EXPIRY_CHECK_INTERVAL_MS = 60_000;
const MIN_SEARCHABLE_ROW_COUNT = 8;

export default function StaffScreen({ navigation }) {
  const { user } = useSession();
  const { members, ...membersResult } = useMembers();
  const { invites, ...invitesResult } = useInvites();
  const { departments, ...departmentsResult } = useDepartments();
  const { isPro, isCovered } = usePlan();
  const nowMs = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const [query, setQuery] = useState("");
  const result = combineResults([membersResult, invitesResult, departmentsResult]);
  const isLoaded = !result.isLoading && !result.error;
  const rowCount = members.length + invites.length;
  const hasReadOnlyMembers = members.some(({ id, status }) => status === "active" && !isCovered("members", id));
  const isSearchable = rowCount >= MIN_SEARCHABLE_ROW_COUNT || query !== "";

  function openPlan() {
    navigation.navigate("Plan", { limit: "members" });
  }

  function inviteMember() {
    if (!isPro && countPlanMembers({ members, invites }, nowMs) >= FREE_PLAN_LIMITS.members) openPlan();
    else navigation.navigate("MemberForm", {});
  }

  function renderRow({ item: { member, invite } }) {
    if (invite) return <InviteRow invite={invite} departments={departments} nowMs={nowMs} />;
    return (
      <MemberRow
        member={member}
        detail={summarizeAssignment(member, departments)}
        isSelf={member.id === user.userId}
        isReadOnly={!isCovered("members", member.id)}
        onPress={() => navigation.navigate("MemberForm", { userId: member.id })}
      />
    );
  }

  const header = (hasReadOnlyMembers || isSearchable) && (
    <>
      {hasReadOnlyMembers && (
        <Notice
          tone="readOnly"
          message={`On the Free plan only ${FREE_PLAN_LIMITS.members} members can issue tokens. Disable or remove others to choose who.`}
          actionLabel="See plans"
          onAction={openPlan}
        />
      )}
      {isSearchable && <SearchField label="Search by name or email" value={query} onChange={setQuery} />}
    </>
  );

  return (
    <Screen
      title="Staff"
      subtitle={isLoaded ? summarizeStaff(members, invites, nowMs) : "Your team"}
      isScrollable={false}
      footer={isLoaded && <Button variant="accent" icon="person-add" label="Invite someone" onPress={inviteMember} />}
    >
      <DataState result={result}>
        {() => (
          <VirtualizedListCard
            data={listStaffRows({ members, invites, ownUserId: user.userId, query })}
            renderItem={renderRow}
            header={header}
            footer={
              rowCount === 1 && (
                <EmptyState
                  icon="people-outline"
                  title="It's just you so far"
                  message="Invite the people who hand out and call tokens. They sign in on their own phone or tablet."
                />
              )
            }
            emptyState={<EmptyState icon="search" title="No one matches" message="Try part of a name or email." />}
          />
        )}
      </DataState>
    </Screen>
  );
}
