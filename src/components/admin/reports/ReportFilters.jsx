import { useState } from "react";
import { View } from "react-native";
import { getRangeEndingAt, isRangeCoveredByPlan } from "../../../../domain/reports/dateRange";
import { useDepartments } from "../../../hooks/useDepartments";
import { useRuntime } from "../../../hooks/useRuntime";
import { useSession } from "../../../hooks/useSession";
import { styles } from "../../../styles/admin/reports/ReportFilters.styles";
import Chip from "../../Chip";
import PickerSheet from "../../PickerSheet";
import DateRangeSheet from "./DateRangeSheet";

const PRESETS = [
  { label: "Today", dayCount: 1 },
  { label: "7 days", dayCount: 7 },
  { label: "30 days", dayCount: 30 },
];
const MIN_SEARCHABLE_COUNT = 10;

function listDepartmentOptions(departments) {
  const options = [...departments]
    .sort((a, b) => a.archived - b.archived)
    .map(({ id, name, archived }) => ({ value: id, label: name, description: archived ? "Archived" : undefined }));
  return [{ value: null, label: "All departments" }, ...options];
}

export default function ReportFilters({
  period,
  range,
  departmentId,
  onPeriodChange,
  onDepartmentChange,
  onPlanLimit,
}) {
  const { company } = useSession();
  const { getCurrentTime } = useRuntime();
  const { allDepartments } = useDepartments();
  const [openSheetName, setOpenSheetName] = useState(null);
  const departmentOptions = listDepartmentOptions(allDepartments);
  const departmentLabel = departmentOptions.find(({ value }) => value === departmentId)?.label;
  const closeSheet = () => setOpenSheetName(null);
  const isCovered = (candidateRange) => isRangeCoveredByPlan(company, candidateRange, getCurrentTime());

  function renderPreset({ label, dayCount }) {
    const isLocked = !isCovered(getRangeEndingAt(company.businessDate, dayCount));
    return (
      <Chip
        key={dayCount}
        label={label}
        icon={isLocked ? "lock-closed" : undefined}
        isSelected={period.dayCount === dayCount}
        onPress={isLocked ? onPlanLimit : () => onPeriodChange({ dayCount })}
      />
    );
  }

  function applyCustomRange(customRange) {
    closeSheet();
    if (isCovered(customRange)) onPeriodChange({ range: customRange });
    else onPlanLimit();
  }

  return (
    <View style={styles.filters}>
      {PRESETS.map(renderPreset)}
      <Chip
        label="Custom"
        icon="calendar-outline"
        isSelected={Boolean(period.range)}
        onPress={() => setOpenSheetName("dates")}
      />
      {allDepartments.length > 1 && (
        <Chip
          role="button"
          label={departmentLabel}
          icon="funnel-outline"
          isSelected={departmentId !== null}
          onPress={() => setOpenSheetName("department")}
        />
      )}
      {openSheetName === "dates" && (
        <DateRangeSheet
          initialRange={range}
          currentDate={company.businessDate}
          isCovered={isCovered}
          onApply={applyCustomRange}
          onClose={closeSheet}
        />
      )}
      <PickerSheet
        isVisible={openSheetName === "department"}
        title="Department"
        options={departmentOptions}
        value={departmentId}
        searchLabel={allDepartments.length >= MIN_SEARCHABLE_COUNT ? "Search departments" : undefined}
        onChange={onDepartmentChange}
        onClose={closeSheet}
      />
    </View>
  );
}
