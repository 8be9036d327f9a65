import { View } from "react-native";
import { colorSchema } from "../../../domain/schemas/branding";
import { styles } from "../../styles/admin/ColorField.styles";
import TextField from "../TextField";
import Touchable from "../Touchable";

/** A hex text field with one-tap choices. `swatches` maps each color's name to its "#aabbcc" value. */
export default function ColorField({ swatches, label, value, onChange, ...fieldProps }) {
  const selectedColor = colorSchema.safeParse(value).data;

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={<View style={[styles.sample, { backgroundColor: selectedColor }]} />}
        {...fieldProps}
      />
      <View role="radiogroup" aria-label={`${label} choices`} style={styles.swatches}>
        {Object.entries(swatches).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === selectedColor}
            onPress={() => onChange(color)}
            style={[styles.swatchTarget, color === selectedColor && styles.selectedTarget]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
