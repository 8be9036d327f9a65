import { canServeDepartment } from "../../../domain/members";
import SignOutButton from "../../components/account/SignOutButton";
import Avatar from "../../components/Avatar";
import ListCard from "../../components/ListCard";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import AccountRow from "../../components/staff/AccountRow";
import PrintersRow from "../../components/staff/PrintersRow";
import { useDepartments } from "../../hooks/useDepartments";
import { useSession } from "../../hooks/useSession";

export default function SettingsScreen() {
  const { company, member } = useSession();
  const { departments } = useDepartments();
  const departmentNames = departments.filter(({ id }) => canServeDepartment(member, id)).map(({ name }) => name);

  return (
    <Screen title="Settings" subtitle={company.name}>
      <ListCard>
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={departmentNames.length > 0 ? `Staff · ${departmentNames.join(", ")}` : "Staff"}
        />
      </ListCard>
      <ListCard>
        <PrintersRow />
        <AccountRow />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}
