import FormField from "../FormField";

export default function DisplayNameField({ form }) {
  return (
    <FormField
      form={form}
      name="displayName"
      label="Your name"
      icon="person-outline"
      hint="Your team sees it at counters and in reports."
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
