import { View } from "react-native";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useSession } from "../../../hooks/useSession";
import { listChartHours } from "../../../lib/reports/chartData";
import { styles } from "../../../styles/admin/reports/ReportContent.styles";
import DailyTrendCard from "./DailyTrendCard";
import HeatmapCard from "./HeatmapCard";
import HourlyCard from "./HourlyCard";
import ReportMetrics from "./ReportMetrics";
import StaffTotalsCard from "./StaffTotalsCard";

/** The figures and charts of a report that has at least one token. */
export default function ReportContent({ report }) {
  const { company } = useSession();
  const isWide = useIsWideLayout();
  const hours = listChartHours(report.issuedCountByHour, company.resetHour);
  const hasSeveralDays = report.days.length > 1;

  const metrics = <ReportMetrics report={report} currentDate={company.businessDate} />;
  const hourlyChart = <HourlyCard hours={hours} issuedCountByHour={report.issuedCountByHour} />;
  const staffTotals = report.staff.length > 0 && <StaffTotalsCard staff={report.staff} />;
  const dailyTrend = hasSeveralDays && <DailyTrendCard days={report.days} />;
  const heatmap = hasSeveralDays && <HeatmapCard hours={hours} weekdays={report.weekdays} />;

  if (!isWide) {
    return (
      <>
        {metrics}
        {hourlyChart}
        {staffTotals}
        {dailyTrend}
        {heatmap}
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        {metrics}
        {staffTotals}
      </View>
      <View style={styles.column}>
        {hourlyChart}
        {dailyTrend}
        {heatmap}
      </View>
    </View>
  );
}
