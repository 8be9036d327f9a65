import { useState } from "react";
import { TextInput, View } from "react-native";
import { styles } from "../styles/Field.styles";
import { colors } from "../styles/theme";
import Field from "./Field";
import Icon from "./Icon";

/** `onChange` receives the text. Other props go to the TextInput. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  value,
  onChange,
  isDisabled = false,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
          isDisabled && styles.disabledBox,
        ]}
      >
        {icon && <Icon name={icon} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          value={String(value ?? "")}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          readOnly={isDisabled}
          placeholderTextColor={colors.textMuted}
          style={[styles.value, styles.input, inputStyle]}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}
