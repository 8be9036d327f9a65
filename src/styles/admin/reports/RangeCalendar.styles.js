import { StyleSheet } from "react-native";
import { colors, sizes, spacing, tones, typography } from "../../theme";

const CIRCLE_SIZE = 40;
// The header and six weeks, so that the month arrows stay in place from month to month.
const CALENDAR_HEIGHT = 84 + 6 * sizes.touchTarget;

export const calendarTheme = {
  calendarBackground: colors.surface,
  monthTextColor: colors.ink,
  textMonthFontSize: typography.subheading.fontSize,
  textMonthFontWeight: typography.subheading.fontWeight,
  textSectionTitleColor: colors.textMuted,
  textDayHeaderFontSize: typography.badge.fontSize,
  weekVerticalMargin: 0,
};

export const styles = StyleSheet.create({
  calendar: { minHeight: CALENDAR_HEIGHT, marginHorizontal: -spacing.md },
  day: { alignSelf: "stretch", alignItems: "center", justifyContent: "center", height: sizes.touchTarget },
  band: { position: "absolute", left: 0, right: 0, height: CIRCLE_SIZE, backgroundColor: tones.accent.border },
  bandStart: { left: "50%" },
  bandEnd: { right: "50%" },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
  },
  endpoint: { backgroundColor: colors.ink },
  disabledText: { color: colors.textDisabled },
});
