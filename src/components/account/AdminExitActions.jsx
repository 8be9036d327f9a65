import { useNavigation } from "@react-navigation/native";
import { isLastAdmin } from "../../../domain/members";
import { useMembers } from "../../hooks/useMembers";
import { useSession } from "../../hooks/useSession";
import DataState from "../DataState";
import ListCard from "../ListCard";
import Notice from "../Notice";
import DeleteAccountRow from "./DeleteAccountRow";
import DeleteCompanyRow from "./DeleteCompanyRow";
import ExitActions from "./ExitActions";

/** An admin's options depend on the other members, whom only an admin can read. */
export default function AdminExitActions() {
  const navigation = useNavigation();
  const { member } = useSession();
  const { members, ...membersResult } = useMembers();

  function renderActions() {
    if (members.length === 1) {
      return (
        <ListCard>
          <DeleteCompanyRow />
          <DeleteAccountRow isSoleMember />
        </ListCard>
      );
    }
    if (!isLastAdmin(members, member.id)) return <ExitActions />;
    return (
      <>
        <Notice
          title="You are the only admin"
          message="Make someone else an admin before you leave or delete your account."
          actionLabel="Open Staff"
          onAction={() => navigation.navigate("Staff")}
        />
        <ExitActions isDisabled />
      </>
    );
  }

  return <DataState result={membersResult}>{renderActions}</DataState>;
}
