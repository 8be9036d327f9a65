import { isAdmin } from "../../../domain/members";
import AdminExitActions from "../../components/account/AdminExitActions";
import DisplayNameForm from "../../components/account/DisplayNameForm";
import ExitActions from "../../components/account/ExitActions";
import MemberRow from "../../components/account/MemberRow";
import Button from "../../components/Button";
import ListCard from "../../components/ListCard";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import { useAction } from "../../hooks/useAction";
import { usePlan } from "../../hooks/usePlan";
import { useSession, useSignOut } from "../../hooks/useSession";

export default function AccountScreen() {
  const { company, member } = useSession();
  const { isCovered } = usePlan();
  const { run: signOut, isPending: isSigningOut } = useAction(useSignOut());

  return (
    <Screen title="Account" subtitle={company.name}>
      <ListCard>
        <MemberRow member={member} isReadOnly={!isCovered("members", member.id)} />
      </ListCard>
      <DisplayNameForm />
      <Button variant="secondary" icon="log-out-outline" label="Sign out" isLoading={isSigningOut} onPress={signOut} />
      <Section title="Leave or delete">{isAdmin(member) ? <AdminExitActions /> : <ExitActions />}</Section>
    </Screen>
  );
}
