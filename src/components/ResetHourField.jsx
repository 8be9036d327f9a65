import SelectField from "./SelectField";

const HOUR_SUFFIXES = { 0: " (midnight)", 12: " (noon)" };
const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: `${String(hour).padStart(2, "0")}:00${HOUR_SUFFIXES[hour] ?? ""}`,
}));

export default function ResetHourField(fieldProps) {
  return (
    <SelectField
      label="New day starts at"
      icon="time-outline"
      hint="Numbers start over and anyone still waiting is cleared. Choose an hour when you are closed."
      options={HOUR_OPTIONS}
      {...fieldProps}
    />
  );
}
