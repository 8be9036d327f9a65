import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styles } from "../styles/Screen.styles";
import OfflineBanner from "./OfflineBanner";
import ScreenHeader from "./ScreenHeader";

/**
 * The frame of a screen. `footer` stays above the keyboard. A body that is not `isScrollable` has no padding, so
 * that a list inside it scrolls to the edges. `isWide` allows the width of two columns.
 */
export default function Screen({
  title,
  subtitle,
  headerAction,
  footer,
  isScrollable = true,
  isWide = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasBottomTabBar = Boolean(useContext(BottomTabBarHeightContext));
  const bottomInset = { paddingBottom: hasBottomTabBar ? 0 : insets.bottom };
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader title={title} subtitle={subtitle} action={headerAction} columnStyle={columnStyle} />
      <OfflineBanner />
      <View style={[styles.body, sideInsets, !footer && bottomInset]}>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[columnStyle, styles.scrollContent]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.body]}>{children}</View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, sideInsets, bottomInset]}>
          <View style={[columnStyle, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
