import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, tones } from "./theme";

export const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.ink, outlineColor: colors.ink, outlineStyle: "solid", outlineWidth: 1 },
  invalidBox: { borderColor: tones.failure.text, outlineColor: tones.failure.text },
  disabledBox: { borderColor: colors.border, backgroundColor: colors.page },
  value: { flex: 1, minWidth: 0, paddingVertical: spacing.md, fontSize: 16, color: colors.ink },
  // The box draws the focus outline.
  input: { alignSelf: "stretch", paddingHorizontal: 0, outlineStyle: "solid", outlineWidth: 0 },
  trailing: { marginRight: -spacing.md },
});
