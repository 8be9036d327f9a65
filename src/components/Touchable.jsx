import { useState } from "react";
import { Pressable } from "react-native";
import { styles } from "../styles/Touchable.styles";

/** The base of every pressable: pressed feedback, and a focus ring for remotes and keyboards. */
export default function Touchable({ style, ...pressableProps }) {
  const [hasFocusRing, setHasFocusRing] = useState(false);
  return (
    <Pressable
      role="button"
      onFocus={() => setHasFocusRing(true)}
      onBlur={() => setHasFocusRing(false)}
      onPressOut={() => setHasFocusRing(false)}
      style={({ pressed }) => [style, pressed && styles.pressed, hasFocusRing && styles.focused]}
      {...pressableProps}
    />
  );
}
