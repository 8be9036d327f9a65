import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBrand } from "../../hooks/useBrand";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { styles } from "../../styles/auth/WelcomeLayout.styles";
import { spacing } from "../../styles/theme";
import BrandGradient from "../BrandGradient";
import BrandMark from "../BrandMark";
import OfflineBanner from "../OfflineBanner";
import Text from "../Text";

const MIN_HEIGHT_FOR_BRAND_MARK = 700;

/** The app's name above a panel of `children`, or beside it on a tablet or TV. */
export default function WelcomeLayout({ children }) {
  const { colors } = useBrand();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  // Only the name remains while the keyboard is open, so that it covers neither the field nor its button.
  const isCollapsed = useIsKeyboardVisible() && !isWide;
  const hasBrandMark = !isCollapsed && (isWide || height >= MIN_HEIGHT_FOR_BRAND_MARK);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isWide && <BrandGradient colors={colors} style={styles.background} />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <View style={[styles.hero, isWide && styles.wideHero, { paddingTop: insets.top + spacing.xl }]}>
          {!isWide && <BrandGradient colors={colors} style={[styles.background, styles.heroBackground]} />}
          {hasBrandMark && <BrandMark size={76} />}
          <Text variant="display" tone="inverse" role="heading">
            Callboard
          </Text>
          {!isCollapsed && (
            <Text isCentered style={[styles.tagline, { color: colors.onGradientMuted }]}>
              {"Hand out numbers. Call the next one.\nEveryone sees it on the screen."}
            </Text>
          )}
        </View>
        <View style={[styles.panel, isWide && styles.widePanel, { paddingBottom: insets.bottom }]}>
          <OfflineBanner />
          <View style={[styles.panelContent, isWide && styles.widePanelContent]}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
