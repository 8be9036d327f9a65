import TextField from "./TextField";

export default function CompanyNameField(fieldProps) {
  return (
    <TextField
      label="Company name"
      icon="business-outline"
      hint="Customers see it on the display."
      autoComplete="organization"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}
