import { useState } from "react";
import { FREE_PLAN_LIMITS } from "../../../../domain/plan";
import { countDays, findRangeError } from "../../../../domain/reports/dateRange";
import { getErrorMessage } from "../../../lib/errorMessages";
import { formatCount } from "../../../lib/format";
import { formatRange } from "../../../lib/reports/formatReport";
import Button from "../../Button";
import Notice from "../../Notice";
import Sheet from "../../Sheet";
import Text from "../../Text";
import RangeCalendar from "./RangeCalendar";

/** Two taps choose a range, in either order. `onApply` also receives a range that is not `isCovered` by the plan. */
export default function DateRangeSheet({ initialRange, currentDate, isCovered, onApply, onClose }) {
  const [range, setRange] = useState(initialRange);
  const [hasPendingEnd, setHasPendingEnd] = useState(false);
  const rangeError = findRangeError(range);
  const needsPro = !rangeError && !isCovered(range);

  function selectDate(date) {
    const [startDate, endDate] = [hasPendingEnd ? range.startDate : date, date].sort();
    setRange({ startDate, endDate });
    setHasPendingEnd(!hasPendingEnd);
  }

  const footer = (
    <>
      {rangeError && <Notice tone="failure" message={getErrorMessage(rangeError)} />}
      {needsPro && (
        <Notice tone="readOnly" message={`The Free plan covers the last ${FREE_PLAN_LIMITS.reportDays} days.`} />
      )}
      <Button
        variant="accent"
        label={needsPro ? "See Pro" : "Show report"}
        isDisabled={Boolean(rangeError)}
        onPress={() => onApply(range)}
      />
    </>
  );

  return (
    <Sheet isVisible title="Choose dates" footer={footer} onClose={onClose}>
      <Text tone="secondary" aria-live="polite">
        <Text variant="subheading">{formatRange(range, currentDate)}</Text>
        {` · ${hasPendingEnd ? "now tap the last day" : formatCount(countDays(range), "day")}`}
      </Text>
      <RangeCalendar range={range} initialDate={initialRange.endDate} maxDate={currentDate} onSelect={selectDate} />
    </Sheet>
  );
}
