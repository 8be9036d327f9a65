import { isAdmin } from "../../../domain/members";
import AdminExitActions from "../../components/account/AdminExitActions";
import DisplayNameForm from "../../components/account/DisplayNameForm";
import ExitActions from "../../components/account/ExitActions";
import MemberRow from "../../components/account/MemberRow";
import SignOutButton from "../../components/account/SignOutButton";
import ListCard from "../../components/ListCard";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import { usePlan } from "../../hooks/usePlan";
import { useSession } from "../../hooks/useSession";

export default function AccountScreen() {
  const { company, member } = useSession();
  const { isCovered } = usePlan();

  return (
    <Screen title="Account" subtitle={company.name}>
      <ListCard>
        <MemberRow member={member} isReadOnly={!isCovered("members", member.id)} />
      </ListCard>
      <DisplayNameForm />
      <SignOutButton />
      <Section title="Leave or delete">{isAdmin(member) ? <AdminExitActions /> : <ExitActions />}</Section>
    </Screen>
  );
}
