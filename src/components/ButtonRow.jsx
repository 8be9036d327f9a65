import { Children } from "react";
import { useWindowDimensions, View } from "react-native";
import { styles } from "../styles/ButtonRow.styles";

const MIN_BUTTON_WIDTH = 88;

/** Buttons of equal width, which wrap when the font scale leaves no space for their labels. */
export default function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {button}
        </View>
      ))}
    </View>
  );
}
