import { useEffect, useState } from "react";
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDoubleTapGuard } from "../hooks/useDoubleTapGuard";
import { useIsWideLayout } from "../hooks/useIsWideLayout";
import { styles } from "../styles/Sheet.styles";
import IconButton from "./IconButton";
import Text from "./Text";

const ENTER_DURATION_MS = 160;
const ENTER_OFFSET = 32;

function SheetModal({ onClose, title, footer, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();
  const isCentered = useIsWideLayout();
  const isGuarded = useDoubleTapGuard();
  const [progress] = useState(() => new Animated.Value(0));
  const [isPresented, setIsPresented] = useState(false);

  // iOS ignores a Modal that is presented while another is being dismissed. So a sheet is dismissed without
  // animation and presented one frame late, which lets one tap close a sheet and open the next.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  function animateEntry() {
    Animated.timing(progress, { toValue: 1, duration: ENTER_DURATION_MS, useNativeDriver: true }).start();
  }

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTER_OFFSET, 0] });
  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onShow={animateEntry}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden focusable={false} disabled={isGuarded} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layout, isCentered && styles.centeredLayout, { marginTop: insets.top }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isCentered ? styles.centeredPanel : { paddingBottom: insets.bottom },
            { transform: [{ translateY }] },
          ]}
        >
          {Boolean(title) && (
            <View style={styles.header}>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          )}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.body}
              contentContainerStyle={[styles.content, !title && styles.untitledContent]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.content]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A bottom sheet on phones and a centered dialog on tablets. Its children are mounted only while it is visible. Show
 * one at a time and never nest them: iOS dismisses only the inner of two modals that unmount together.
 */
export default function Sheet({ isVisible, ...modalProps }) {
  return isVisible ? <SheetModal {...modalProps} /> : null;
}
