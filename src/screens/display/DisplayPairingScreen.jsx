import { useMemo } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import BrandGradient from "../../components/BrandGradient";
import BrandMark from "../../components/BrandMark";
import Button from "../../components/Button";
import PairingCard from "../../components/display/PairingCard";
import Text from "../../components/Text";
import { useBackButton } from "../../hooks/useBackButton";
import { useBrand } from "../../hooks/useBrand";
import { useDeviceSettings } from "../../hooks/useDeviceSettings";
import { useRuntime } from "../../hooks/useRuntime";
import { createStyles, getPairingLayout } from "../../styles/display/DisplayPairingScreen.styles";

const STEPS = [
  "Open Callboard on an admin's phone.",
  "Go to Manage, then Displays, then Add display.",
  "Scan the QR code, or type the code under it.",
];

export default function DisplayPairingScreen() {
  const { KeepAwake } = useRuntime().platform.screen;
  const { updateSettings } = useDeviceSettings();
  const { colors } = useBrand();
  const { scale, isLandscape } = getPairingLayout(useWindowDimensions());
  const styles = useMemo(() => createStyles({ scale, isLandscape }), [scale, isLandscape]);
  const cancelPairing = () => updateSettings({ mode: "staff" });
  useBackButton(cancelPairing);

  return (
    <BrandGradient colors={colors} style={styles.fill}>
      <KeepAwake />
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <PairingCard scale={scale} />
          <View style={styles.instructions}>
            {isLandscape && <BrandMark size={56 * scale} />}
            <Text variant="display" tone="inverse" role="heading" style={styles.title}>
              Pair this screen
            </Text>
            {STEPS.map((step, index) => (
              <View key={step} accessible style={styles.step}>
                <View style={[styles.stepMarker, { backgroundColor: colors.overlay }]}>
                  <Text tone="inverse" allowFontScaling={false} style={styles.stepNumber}>
                    {index + 1}
                  </Text>
                </View>
                <Text tone="inverse" style={styles.stepText}>
                  {step}
                </Text>
              </View>
            ))}
            <Button
              variant="secondary"
              label="Cancel"
              hasTVPreferredFocus
              onPress={cancelPairing}
              style={styles.cancel}
            />
          </View>
        </ScrollView>
      </SafeAreaView>
    </BrandGradient>
  );
}
