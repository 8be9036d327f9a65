import { View } from "react-native";
import { useBoardStyles, useBoardTheme } from "../../hooks/useBoardStyles";
import { createStyles } from "../../styles/display/BoardNotice.styles";
import Icon from "../Icon";
import BoardText from "./BoardText";

/** A panel that replaces the calls, or the whole board below its header. */
export default function BoardNotice({ icon, title, message }) {
  const { scale, colors } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  return (
    <View style={styles.panel}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={96 * scale} color={colors.onAccent} />
      </View>
      <BoardText role="heading" size={120} weight="black">
        {title}
      </BoardText>
      <BoardText size={46} weight="regular" color={colors.onGradientMuted} numberOfLines={3} style={styles.message}>
        {message}
      </BoardText>
    </View>
  );
}
