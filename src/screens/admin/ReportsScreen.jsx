import { useState } from "react";
import { FREE_PLAN_LIMITS } from "../../../domain/plan";
import { getRangeEndingAt } from "../../../domain/reports/dateRange";
import ExportSheet from "../../components/admin/reports/ExportSheet";
import ReportContent from "../../components/admin/reports/ReportContent";
import ReportFilters from "../../components/admin/reports/ReportFilters";
import DataState from "../../components/DataState";
import EmptyState from "../../components/EmptyState";
import HeaderAction from "../../components/HeaderAction";
import Notice from "../../components/Notice";
import Screen from "../../components/Screen";
import { useConnection } from "../../hooks/useConnection";
import { useDepartments } from "../../hooks/useDepartments";
import { useReport } from "../../hooks/useReport";
import { useReportExport } from "../../hooks/useReportExport";
import { useSession } from "../../hooks/useSession";
import { formatRange } from "../../lib/reports/formatReport";

const DEFAULT_PERIOD = { dayCount: 7 };

export default function ReportsScreen({ navigation }) {
  const { company } = useSession();
  const { isOnline } = useConnection();
  const { allDepartments } = useDepartments();
  // A preset is kept as `{ dayCount }`, so that it moves with the business date. A custom period is `{ range }`.
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const [departmentId, setDepartmentId] = useState(null);

  const range = period.range ?? getRangeEndingAt(company.businessDate, period.dayCount);
  const { report, error, isLoading, retryLoad } = useReport({ ...range, departmentId });
  const { progress, startExport, closeExport } = useReportExport({ ...range, departmentId });
  const departmentName = allDepartments.find(({ id }) => id === departmentId)?.name;
  const subtitle = [formatRange(range, company.businessDate), departmentName].filter(Boolean).join(" · ");
  const hasTokens = report?.issuedCount > 0;
  const openPlan = () => navigation.navigate("Plan", { limit: "reportDays" });

  function renderBody() {
    if (error?.reason === "PLAN_LIMIT") {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title="These dates need Pro"
          message={`The Free plan reports on the last ${FREE_PLAN_LIMITS.reportDays} days. Your earlier history is kept.`}
          actionLabel="See Pro"
          onAction={openPlan}
        />
      );
    }
    return (
      <DataState result={{ isLoading, error: !report && error, retryLoad }}>
        {() =>
          hasTokens ? (
            <ReportContent report={report} />
          ) : (
            <EmptyState
              icon="bar-chart-outline"
              title="No tokens in this period"
              message="Waits, busy hours and staff totals appear once tokens are issued. You can also choose other dates."
              actionLabel="Issue a token"
              onAction={() => navigation.navigate("Issue")}
            />
          )
        }
      </DataState>
    );
  }

  return (
    <Screen
      title="Reports"
      subtitle={subtitle}
      isWide
      headerAction={
        <HeaderAction label="Export" icon="share-outline" isDisabled={!hasTokens || !isOnline} onPress={startExport} />
      }
    >
      <ReportFilters
        period={period}
        range={range}
        departmentId={departmentId}
        onPeriodChange={setPeriod}
        onDepartmentChange={setDepartmentId}
        onPlanLimit={openPlan}
      />
      {report && error && (
        <Notice tone="warning" message="These figures may be out of date." actionLabel="Refresh" onAction={retryLoad} />
      )}
      {renderBody()}
      <ExportSheet
        progress={progress}
        description={subtitle}
        expectedRowCount={report?.issuedCount ?? 0}
        onRetry={startExport}
        onClose={closeExport}
      />
    </Screen>
  );
}
