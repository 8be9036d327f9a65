import { canServeDepartment } from "../../../domain/members";
import DataState from "../../components/DataState";
import HeaderAction from "../../components/HeaderAction";
import Screen from "../../components/Screen";
import IssueForm from "../../components/staff/IssueForm";
import NoDepartmentsState from "../../components/staff/NoDepartmentsState";
import RecentTokenList from "../../components/staff/RecentTokenList";
import { useDepartments } from "../../hooks/useDepartments";
import { useQueueWarmup } from "../../hooks/useQueueAction";
import { useSession } from "../../hooks/useSession";
import { useTicketPrinting } from "../../hooks/useTicketPrinting";
import { useWaitEstimates } from "../../hooks/useWaitEstimates";

export default function IssueScreen({ navigation }) {
  const { member } = useSession();
  const { printerConfig } = useTicketPrinting();
  const departmentsResult = useDepartments();
  const estimatesResult = useWaitEstimates();
  useQueueWarmup();

  const departments = departmentsResult.departments.filter(
    ({ id, active }) => active && canServeDepartment(member, id),
  );
  // The first ticket needs the estimates, but a failure to load them must not stop issuing.
  const isLoading = departmentsResult.isLoading || estimatesResult.isLoading;
  const printerLabel = printerConfig ? `${printerConfig.widthMm} mm` : "Printer";
  const printerAction = (
    <HeaderAction
      icon={printerConfig ? "print" : "print-outline"}
      label={printerLabel}
      aria-label={printerConfig ? `Printer, ${printerLabel}` : "Set up a printer"}
      onPress={() => navigation.navigate("Printers")}
    />
  );
  return (
    <Screen title="Issue a token" subtitle="Tap a department" headerAction={printerAction}>
      <DataState result={{ ...departmentsResult, isLoading }}>
        {() => (
          <>
            {departments.length > 0 ? (
              <IssueForm departments={departments} />
            ) : (
              <NoDepartmentsState
                title="No active departments"
                adminMessage="Add a department, or turn one on, to issue tokens."
              />
            )}
            <RecentTokenList />
          </>
        )}
      </DataState>
    </Screen>
  );
}
