import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useBoardStyles } from "../../hooks/useBoardStyles";
import { formatCall, getCallKey } from "../../lib/display/calls";
import { createStyles } from "../../styles/display/CallCard.styles";

// One pulse a second, well under the limit of three that protects photosensitive viewers. It ignores the reduced
// motion setting, because it moves nothing and is the only signal for viewers who cannot hear the chime.
const HALF_PULSE = { duration: 500, reduceMotion: ReduceMotion.Never };

function CallFlash() {
  const styles = useBoardStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0, HALF_PULSE), -1, true, undefined, ReduceMotion.Never));
  }, [opacity]);

  return <Animated.View testID="call-flash" style={[styles.flash, pulseStyle]} />;
}

/** The surface of one call, which a screen reader reads as one element. A flashing call has the accent color. */
export default function CallCard({ call, isFeatured = false, isFlashing, style, children }) {
  const styles = useBoardStyles(createStyles);
  return (
    <View
      accessible
      aria-label={formatCall(call)}
      aria-live={isFeatured ? "polite" : "off"}
      style={[styles.card, (isFeatured || isFlashing) && styles.accentCard, style]}
    >
      {isFlashing && <CallFlash key={getCallKey(call)} />}
      {children}
    </View>
  );
}
