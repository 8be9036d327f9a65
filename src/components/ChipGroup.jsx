import { View } from "react-native";
import { styles } from "../styles/ChipGroup.styles";
import Chip from "./Chip";
import Field from "./Field";

/** `value` is one option's value, or an array of them if `isMultiple`. */
export default function ChipGroup({
  label,
  isLabelHidden,
  hint,
  error,
  options,
  value,
  onChange,
  isMultiple = false,
  isDisabled,
}) {
  function renderChip(option) {
    const isSelected = isMultiple ? value.includes(option.value) : value === option.value;
    const toggleOption = () =>
      onChange(isSelected ? value.filter((item) => item !== option.value) : [...value, option.value]);
    return (
      <Chip
        key={option.value}
        role={isMultiple ? "checkbox" : "radio"}
        label={option.label}
        icon={isMultiple && isSelected ? "checkmark" : option.icon}
        isSelected={isSelected}
        isDisabled={isDisabled}
        onPress={isMultiple ? toggleOption : () => onChange(option.value)}
      />
    );
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View role={isMultiple ? "group" : "radiogroup"} aria-label={label} style={styles.chips}>
        {options.map(renderChip)}
      </View>
    </Field>
  );
}
