import { isLastAdmin } from "../../../domain/members";
import InviteForm from "../../components/admin/InviteForm";
import MemberForm from "../../components/admin/MemberForm";
import DataState from "../../components/DataState";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import { useDepartments } from "../../hooks/useDepartments";
import { combineResults } from "../../hooks/useLiveData";
import { useMembers } from "../../hooks/useMembers";

/** Edits the member `route.params.userId`, or invites someone if there is none. */
export default function MemberFormScreen({ navigation, route }) {
  const userId = route.params?.userId;
  const { members, ...membersResult } = useMembers();
  const { departments, ...departmentsResult } = useDepartments();
  const result = combineResults([membersResult, departmentsResult]);
  const isLoaded = !result.isLoading && !result.error;
  const member = members.find(({ id }) => id === userId);

  if (isLoaded && !userId) return <InviteForm departments={departments} />;
  if (isLoaded && member) {
    return <MemberForm member={member} departments={departments} isLastAdmin={isLastAdmin(members, userId)} />;
  }
  return (
    <Screen title={userId ? "Edit member" : "New invite"}>
      <DataState result={result}>
        {() => (
          <EmptyState
            icon="person-remove-outline"
            title="No longer a member"
            message="This person left the company or was removed."
            actionLabel="Go back"
            onAction={() => navigation.goBack()}
          />
        )}
      </DataState>
    </Screen>
  );
}
