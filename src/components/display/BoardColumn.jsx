import { View } from "react-native";
import { useBoardStyles, useBoardTheme } from "../../hooks/useBoardStyles";
import { createStyles } from "../../styles/display/BoardColumn.styles";
import BoardText from "./BoardText";

/** A titled column, `width` board units wide. `accessory` is at the end of the title row. */
export default function BoardColumn({ title, width, accessory, children }) {
  const { scale, colors } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  return (
    <View style={{ width: width * scale }}>
      <View style={styles.titleRow}>
        <BoardText role="heading" size={30} color={colors.onGradientMuted} style={styles.title}>
          {title}
        </BoardText>
        {accessory}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}
