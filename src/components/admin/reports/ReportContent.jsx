import { useSession } from "../../../hooks/useSession";
import { listChartHours } from "../../../lib/reports/chartData";
import Columns from "../../Columns";
import DailyTrendCard from "./DailyTrendCard";
import HeatmapCard from "./HeatmapCard";
import HourlyCard from "./HourlyCard";
import ReportMetrics from "./ReportMetrics";
import StaffTotalsCard from "./StaffTotalsCard";

/** The figures and charts of a report that has at least one token. */
export default function ReportContent({ report }) {
  const { company } = useSession();
  const hours = listChartHours(report.issuedCountByHour, company.resetHour);
  const metrics = <ReportMetrics report={report} currentDate={company.businessDate} />;
  const totals = (
    <>
      <HourlyCard hours={hours} issuedCountByHour={report.issuedCountByHour} />
      {report.staff.length > 0 && <StaffTotalsCard staff={report.staff} />}
    </>
  );
  if (report.days.length === 1) return <Columns left={metrics} right={totals} />;

  return (
    <Columns
      left={
        <>
          {metrics}
          {totals}
        </>
      }
      right={
        <>
          <DailyTrendCard days={report.days} />
          <HeatmapCard hours={hours} weekdays={report.weekdays} />
        </>
      }
    />
  );
}
