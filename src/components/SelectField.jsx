import { useState } from "react";
import { Keyboard } from "react-native";
import { styles } from "../styles/Field.styles";
import { colors } from "../styles/theme";
import Field from "./Field";
import Icon from "./Icon";
import PickerSheet from "./PickerSheet";
import Text from "./Text";
import Touchable from "./Touchable";

/** A field that opens a PickerSheet. */
export default function SelectField({ label, hint, error, icon, options, searchLabel, value, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? "Choose…";

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        onPress={openPicker}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        {icon && <Icon name={icon} color={colors.textMuted} />}
        <Text style={styles.value}>{valueLabel}</Text>
        <Icon name="chevron-down" size={18} color={colors.textMuted} />
      </Touchable>
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={label}
        options={options}
        searchLabel={searchLabel}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
