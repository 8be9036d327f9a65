import { useMemo, useState } from "react";
import { Image, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { MAX_PRINT_LOGO_DOTS } from "../../../domain/branding";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useSession } from "../../hooks/useSession";
import { convertBitmapToSvgPath } from "../../lib/printing/images";
import {
  CHARACTER_CELL,
  LINE_HEIGHT_DOTS,
  MONOSPACE_FONT_SIZE_DOTS,
  PAPER_SIZES,
  RASTER_LINE_HEIGHT_EM,
} from "../../lib/printing/paper";
import { createSampleToken, createTicket } from "../../lib/printing/ticket";
import { styles } from "../../styles/printing/TicketPreview.styles";
import { colors } from "../../styles/theme";

const MINUTE_MS = 60_000;
const MARGIN_DOTS = 24;
// Slightly more than the printable width, so that rounding cannot wrap a full line.
const SLACK_DOTS = 6;
const MAX_DOT_SIZE = 0.62;

function getFontStyle({ type, scale }, dotSize) {
  const cellHeight = CHARACTER_CELL.heightDots * scale * dotSize;
  if (type === "rasterText") return { fontSize: cellHeight, lineHeight: cellHeight * RASTER_LINE_HEIGHT_EM };
  const fontSize = MONOSPACE_FONT_SIZE_DOTS * scale * dotSize;
  return [styles.printerFont, { fontSize, lineHeight: Math.max(LINE_HEIGHT_DOTS * dotSize, cellHeight) }];
}

function PrintedLogo({ bitmap, dotSize }) {
  const { width, height } = bitmap;
  const path = useMemo(() => convertBitmapToSvgPath(bitmap), [bitmap]);
  return (
    <Svg width={width * dotSize} height={height * dotSize} viewBox={`0 0 ${width} ${height}`}>
      <Path d={path} fill={colors.black} />
    </Svg>
  );
}

function UnsavedLogo({ url, dotSize }) {
  const size = MAX_PRINT_LOGO_DOTS * dotSize;
  const layout = { width: size, height: size, marginBottom: LINE_HEIGHT_DOTS * dotSize };
  return <Image source={{ uri: url }} alt="New logo" resizeMode="contain" style={[styles.unsavedLogo, layout]} />;
}

function TicketElement({ element, dotSize }) {
  if (element.type === "blankLine") return <View style={{ height: LINE_HEIGHT_DOTS * dotSize }} />;
  if (element.type === "logo") return <PrintedLogo bitmap={element.bitmap} dotSize={dotSize} />;
  // The paper does not follow the phone's font scale.
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, element.isBold && styles.boldText, getFontStyle(element, dotSize)]}
    >
      {element.text}
    </Text>
  );
}

/**
 * A sample ticket for `brand`, scaled to fit the available width. `unsavedLogoUrl` shows a logo that has no print
 * bitmap yet, because the server computes that on saving.
 */
export default function TicketPreview({ brand, unsavedLogoUrl, widthMm }) {
  const { timeZone } = useSession().company;
  const token = createSampleToken(useCurrentTime(MINUTE_MS));
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const paperWidthDots = PAPER_SIZES[widthMm].widthDots + SLACK_DOTS + 2 * MARGIN_DOTS;
  const dotSize = Math.min(MAX_DOT_SIZE, availableWidth / paperWidthDots);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}
    >
      <View style={[styles.paper, { width: paperWidthDots * dotSize, paddingHorizontal: MARGIN_DOTS * dotSize }]}>
        {Boolean(unsavedLogoUrl) && <UnsavedLogo url={unsavedLogoUrl} dotSize={dotSize} />}
        {createTicket({ brand, token, timeZone, widthMm }).map((element, index) => (
          <TicketElement key={index} element={element} dotSize={dotSize} />
        ))}
      </View>
    </View>
  );
}
