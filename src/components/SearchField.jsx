import TextField from "./TextField";

export default function SearchField({ label, value, onChange }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
