import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { styles } from "../../styles/display/ExitCorners.styles";

const CORNER_NAMES = ["topLeft", "topRight", "bottomLeft", "bottomRight"];
const HOLD_DURATION_MS = 3000;
// A finger drifts during three seconds by more than the default of 10 dp.
const MAX_DRIFT = 40;

// One corner is enough for a screen reader, whose activation replaces the hold.
const ACCESSIBLE_CORNER_PROPS = {
  accessible: true,
  "aria-label": "Exit display mode",
  accessibilityActions: [{ name: "activate" }],
};

/** Invisible areas in the four corners that call `onHold` after a long press. */
export default function ExitCorners({ onHold }) {
  return CORNER_NAMES.map((cornerName, index) => {
    const longPress = Gesture.LongPress()
      .minDuration(HOLD_DURATION_MS)
      .maxDistance(MAX_DRIFT)
      .runOnJS(true)
      .onStart(() => onHold())
      .withTestId(`exit-corner-${cornerName}`);
    return (
      <GestureDetector key={cornerName} gesture={longPress}>
        <View
          {...(index === 0 && ACCESSIBLE_CORNER_PROPS)}
          onAccessibilityAction={onHold}
          style={[styles.corner, styles[cornerName]]}
        />
      </GestureDetector>
    );
  });
}
