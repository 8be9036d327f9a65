import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { Image, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBrand } from "../hooks/useBrand";
import { styles } from "../styles/ScreenHeader.styles";
import BrandGradient from "./BrandGradient";
import IconButton from "./IconButton";
import Text from "./Text";

export default function ScreenHeader({ title, subtitle, action, columnStyle }) {
  const { colors, logoUrl, name } = useBrand();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  // canGoBack() is also true on a tab that has another tab in its history.
  const hasBackButton = useNavigationState(({ type, routes }) => type === "stack" && routes[0].key !== route.key);

  return (
    <BrandGradient
      colors={colors}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View style={[columnStyle, styles.header]}>
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            label="Back"
            color={colors.onGradient}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        )}
        {!hasBackButton && logoUrl && (
          <View style={styles.logoTile}>
            <Image source={{ uri: logoUrl }} alt={`${name} logo`} resizeMode="contain" style={styles.logo} />
          </View>
        )}
        <View style={styles.titles}>
          <Text variant="title" role="heading" numberOfLines={2} style={{ color: colors.onGradient }}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              style={[styles.subtitle, { color: colors.onGradientMuted }]}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
    </BrandGradient>
  );
}
