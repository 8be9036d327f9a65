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
  const hasSeveralDays = report.days.length > 1;
  const hourlyChart = <HourlyCard hours={hours} issuedCountByHour={report.issuedCountByHour} />;

  const figures = (
    <>
      <ReportMetrics report={report} currentDate={company.businessDate} />
      {hasSeveralDays && hourlyChart}
    </>
  );
  const details = (
    <>
      {hasSeveralDays ? <DailyTrendCard days={report.days} /> : hourlyChart}
      {hasSeveralDays && <HeatmapCard hours={hours} weekdays={report.weekdays} />}
      {report.staff.length > 0 && <StaffTotalsCard staff={report.staff} />}
    </>
  );
  return <Columns left={figures} right={details} />;
}
