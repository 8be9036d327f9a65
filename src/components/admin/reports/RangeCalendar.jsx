import { View } from "react-native";
import { Calendar } from "react-native-calendars";
import { listDates } from "../../../../domain/reports/dateRange";
import { formatDay } from "../../../lib/reports/formatReport";
import { calendarTheme, styles } from "../../../styles/admin/reports/RangeCalendar.styles";
import Icon from "../../Icon";
import Text from "../../Text";
import Touchable from "../../Touchable";

const MONDAY = 1;

// The library's own day is 34 dp high, and takes "today" from the device clock.
function CalendarDay({ date, state, marking = {}, onPress }) {
  const { selected = false, startingDay, endingDay } = marking;
  const isEndpoint = startingDay || endingDay;
  const isDisabled = state === "disabled";
  return (
    <Touchable
      aria-label={formatDay(date.dateString, "dddd D MMMM YYYY")}
      aria-selected={selected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      {selected && <View style={[styles.band, startingDay && styles.bandStart, endingDay && styles.bandEnd]} />}
      <View style={[styles.circle, isEndpoint && styles.endpoint]}>
        <Text
          variant={selected ? "label" : "body"}
          tone={isEndpoint ? "inverse" : "default"}
          maxFontSizeMultiplier={1.4}
          style={isDisabled && styles.disabledText}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

function renderArrow(direction) {
  return <Icon name={direction === "left" ? "chevron-back" : "chevron-forward"} size={22} />;
}

function getMarkedDates(range) {
  const createMarking = (date) => ({
    selected: true,
    startingDay: date === range.startDate,
    endingDay: date === range.endDate,
  });
  return Object.fromEntries(listDates(range).map((date) => [date, createMarking(date)]));
}

export default function RangeCalendar({ range, initialDate, maxDate, onSelect }) {
  return (
    <Calendar
      initialDate={initialDate}
      maxDate={maxDate}
      firstDay={MONDAY}
      hideExtraDays
      enableSwipeMonths
      markedDates={getMarkedDates(range)}
      dayComponent={CalendarDay}
      renderArrow={renderArrow}
      theme={calendarTheme}
      style={styles.calendar}
      onDayPress={({ dateString }) => onSelect(dateString)}
    />
  );
}
