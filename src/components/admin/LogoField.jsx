import { useState } from "react";
import { Image, View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useRuntime } from "../../hooks/useRuntime";
import { styles } from "../../styles/admin/LogoField.styles";
import { colors } from "../../styles/theme";
import Button from "../Button";
import Field from "../Field";
import Icon from "../Icon";

/** `value` is a data URL, or null for no logo. */
export default function LogoField({ value, onChange, error }) {
  const { platform } = useRuntime();
  const [pickError, setPickError] = useState(null);

  async function pickLogo() {
    setPickError(null);
    const logoUrl = await platform.imagePicker.pickLogo();
    if (logoUrl) onChange(logoUrl);
  }

  const pickAction = useAction(pickLogo, { showError: setPickError });

  return (
    <Field error={pickError ?? error} hint="Shown in the app, on your displays and on tickets.">
      <View style={styles.row}>
        <View style={[styles.tile, !value && styles.emptyTile]}>
          {value ? (
            <Image source={{ uri: value }} alt="Your logo" resizeMode="contain" style={styles.logo} />
          ) : (
            <Icon name="image-outline" size={28} color={colors.textMuted} />
          )}
        </View>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            size="compact"
            label={value ? "Change logo" : "Choose logo"}
            isLoading={pickAction.isPending}
            onPress={pickAction.run}
          />
          {value && (
            <Button
              variant="dangerText"
              size="compact"
              label="Remove"
              aria-label="Remove logo"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
    </Field>
  );
}
