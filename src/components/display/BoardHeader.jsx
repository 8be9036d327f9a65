import { Image, View } from "react-native";
import { useBoardStyles, useBoardTheme } from "../../hooks/useBoardStyles";
import { fitFontSize } from "../../lib/display/textFit";
import { createStyles } from "../../styles/display/BoardHeader.styles";
import Icon from "../Icon";
import BoardText from "./BoardText";

// The logo and the widest status.
const RESERVED_WIDTH = 720;
const MAX_NAME_SIZE = 54;
const TWO_LINE_NAME_SIZE = 35;

function BoardLogo({ logoUrl }) {
  const { scale, colors } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  if (!logoUrl) {
    return (
      <View style={[styles.logoTile, styles.defaultLogoTile]}>
        <Icon name="ticket" size={52 * scale} color={colors.onAccent} />
      </View>
    );
  }
  return (
    <View style={styles.logoTile}>
      <Image
        accessible
        role="img"
        aria-label="Logo"
        source={{ uri: logoUrl }}
        resizeMode="contain"
        style={styles.logo}
      />
    </View>
  );
}

export default function BoardHeader({ brand, status }) {
  const { contentWidth } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  const oneLineSize = fitFontSize([brand.name], contentWidth - RESERVED_WIDTH, MAX_NAME_SIZE);

  return (
    <View style={styles.header}>
      <BoardLogo logoUrl={brand.logoUrl} />
      <BoardText role="heading" size={Math.max(oneLineSize, TWO_LINE_NAME_SIZE)} numberOfLines={2} style={styles.name}>
        {brand.name}
      </BoardText>
      {status}
    </View>
  );
}
