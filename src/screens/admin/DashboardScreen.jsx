import { View } from "react-native";
import CalledTokenList from "../../components/admin/CalledTokenList";
import DashboardShortcuts from "../../components/admin/DashboardShortcuts";
import DepartmentQueueCard from "../../components/admin/DepartmentQueueCard";
import SetupChecklist from "../../components/admin/SetupChecklist";
import Columns from "../../components/Columns";
import DataState from "../../components/DataState";
import HeaderAction from "../../components/HeaderAction";
import Screen from "../../components/Screen";
import StatTile from "../../components/StatTile";
import { useConnection } from "../../hooks/useConnection";
import { useDashboard } from "../../hooks/useDashboard";
import { useSession } from "../../hooks/useSession";
import { formatBusinessDate, formatMinutes, NO_VALUE } from "../../lib/format";
import { styles } from "../../styles/admin/DashboardScreen.styles";
import { colors } from "../../styles/theme";

function DayTotals({ waitingCount, daySummary }) {
  const averageWaitSec = daySummary?.averageWaitSec ?? null;
  return (
    <View style={styles.totals}>
      <StatTile label="Waiting" value={waitingCount} />
      <StatTile label="Served" value={daySummary?.servedCount ?? NO_VALUE} />
      <StatTile label="Avg. wait" value={averageWaitSec === null ? NO_VALUE : formatMinutes(averageWaitSec * 1000)} />
    </View>
  );
}

function Dashboard({ departmentStates, calledTokens, waitingCount, daySummary }) {
  if (departmentStates.length === 0) {
    return (
      <>
        <SetupChecklist hasDepartment={false} />
        <DashboardShortcuts />
      </>
    );
  }
  return (
    <>
      <SetupChecklist hasDepartment />
      <DayTotals waitingCount={waitingCount} daySummary={daySummary} />
      <Columns
        left={departmentStates.map((state) => (
          <DepartmentQueueCard key={state.department.id} {...state} />
        ))}
        right={
          <>
            <CalledTokenList tokens={calledTokens} />
            <DashboardShortcuts />
          </>
        }
      />
    </>
  );
}

export default function DashboardScreen() {
  const { company } = useSession();
  const { isOnline } = useConnection();
  const dashboard = useDashboard();
  return (
    <Screen
      title={company.name}
      subtitle={formatBusinessDate(company.businessDate)}
      headerAction={
        <HeaderAction label={isOnline ? "Live" : "Offline"} dotColor={isOnline ? colors.live : colors.borderStrong} />
      }
      isWide
    >
      <DataState result={dashboard}>{() => <Dashboard {...dashboard} />}</DataState>
    </Screen>
  );
}
