import { View } from "react-native";
import { useBoardStyles, useBoardTheme } from "../../hooks/useBoardStyles";
import { RECENT_CALL_COUNT } from "../../lib/display/calls";
import { fitFontSize } from "../../lib/display/textFit";
import { boardSizes } from "../../styles/display/boardMetrics";
import { createStyles } from "../../styles/display/EarlierCalls.styles";
import { colors as themeColors } from "../../styles/theme";
import BoardText from "./BoardText";
import CallCard from "./CallCard";

const SLOT_COUNT = RECENT_CALL_COUNT - 1;
const TILE_PADDING = 12;
const ROW_PADDING = 32;

/** The width that the label and the counter name may each take, and their sizes, in board units. */
function getTextLimits(isVertical, width) {
  if (isVertical) {
    const textWidth = width - 3 * ROW_PADDING;
    return { labelWidth: textWidth * 0.53, counterWidth: textWidth * 0.47, maxLabelSize: 96, counterSizes: [34, 48] };
  }
  const textWidth = (width - (SLOT_COUNT - 1) * boardSizes.cellGap) / SLOT_COUNT - 2 * TILE_PADDING;
  return { labelWidth: textWidth, counterWidth: textWidth, maxLabelSize: 66, counterSizes: [25, 32] };
}

/** The calls before the featured one, side by side or stacked. Unused slots stay visible, so nothing shifts. */
export default function EarlierCalls({ calls, flashingIds, width, isVertical = false }) {
  const { scale, colors } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  const { labelWidth, counterWidth, maxLabelSize, counterSizes } = getTextLimits(isVertical, width);
  const [twoLineCounterSize, maxCounterSize] = counterSizes;
  const labels = calls.map(({ label }) => label);
  const labelSize = fitFontSize(labels, labelWidth, maxLabelSize);

  function renderCall(call) {
    const isFlashing = flashingIds.includes(call.id);
    const counterSize = Math.max(twoLineCounterSize, fitFontSize([call.counterName], counterWidth, maxCounterSize));
    const rowStyle = isVertical && [styles.row, { paddingHorizontal: ROW_PADDING * scale }];
    return (
      <CallCard key={call.id} call={call} isFlashing={isFlashing} style={rowStyle}>
        <BoardText size={labelSize} weight="black" color={isFlashing ? colors.onAccent : themeColors.ink}>
          {call.label}
        </BoardText>
        <BoardText
          size={counterSize}
          color={isFlashing ? colors.onAccent : themeColors.textSecondary}
          numberOfLines={2}
          style={{ maxWidth: counterWidth * scale, textAlign: isVertical ? "right" : "center" }}
        >
          {call.counterName}
        </BoardText>
      </CallCard>
    );
  }

  return (
    <View style={isVertical ? styles.verticalList : styles.horizontalList}>
      {Array.from({ length: SLOT_COUNT }, (_, index) =>
        calls[index] ? renderCall(calls[index]) : <View key={index} style={styles.emptySlot} />,
      )}
    </View>
  );
}
