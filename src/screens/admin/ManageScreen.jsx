import Badge from "../../components/Badge";
import ListCard from "../../components/ListCard";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import AccountRow from "../../components/staff/AccountRow";
import PrintersRow from "../../components/staff/PrintersRow";
import { useManageSummaries } from "../../hooks/useManageSummaries";
import { usePlan } from "../../hooks/usePlan";
import { useSession } from "../../hooks/useSession";

export default function ManageScreen({ navigation }) {
  const { company } = useSession();
  const { isPro } = usePlan();
  const summaries = useManageSummaries();

  return (
    <Screen
      title="Manage"
      subtitle={company.name}
      headerAction={isPro ? <Badge label="PRO" tone="brand" /> : <Badge label="FREE" />}
    >
      <ListCard>
        <ListRow
          icon="business-outline"
          title="Departments"
          subtitle={summaries.departments}
          onPress={() => navigation.navigate("Departments")}
        />
        <ListRow
          icon="people-outline"
          title="Staff"
          subtitle={summaries.staff}
          onPress={() => navigation.navigate("Staff")}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="tv-outline"
          title="Displays"
          subtitle={summaries.displays}
          onPress={() => navigation.navigate("Displays")}
        />
        <PrintersRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon="color-palette-outline"
          title="Branding"
          subtitle="Logo, colors and ticket text"
          onPress={() => navigation.navigate("Branding")}
        />
        <ListRow
          icon="star-outline"
          title="Plan"
          subtitle={summaries.plan}
          onPress={() => navigation.navigate("Plan")}
        />
        <ListRow
          icon="options-outline"
          title="Company settings"
          subtitle="Name, time zone and start of day"
          onPress={() => navigation.navigate("CompanySettings")}
        />
        <AccountRow />
      </ListCard>
    </Screen>
  );
}
