import { useMemo } from "react";
import { useRuntime } from "../hooks/useRuntime";
import { listTimeZoneOptions } from "../lib/timeZones";
import SelectField from "./SelectField";

export default function TimeZoneField({ value, ...fieldProps }) {
  const { getCurrentTime } = useRuntime();
  const options = useMemo(() => listTimeZoneOptions(value, getCurrentTime()), [value, getCurrentTime]);
  return (
    <SelectField
      label="Time zone"
      icon="globe-outline"
      searchLabel="Search by city"
      options={options}
      value={value}
      {...fieldProps}
    />
  );
}
