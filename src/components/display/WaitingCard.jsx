import { View } from "react-native";
import { formatWaitEstimate } from "../../../domain/waitEstimate";
import { useBoardStyles, useBoardTheme } from "../../hooks/useBoardStyles";
import { estimateTextWidth, fitFontSize } from "../../lib/display/textFit";
import { getCellTexts } from "../../lib/display/waitingPages";
import { waitingSizes } from "../../styles/display/boardMetrics";
import { createStyles } from "../../styles/display/WaitingCard.styles";
import BoardText from "./BoardText";

const NAME_SIZE = 42;
const SUMMARY_SIZE = 28;
const STACKED_NAME_SIZE = 32;
const STACKED_SUMMARY_SIZE = 24;
const MAX_LABEL_SIZE = 46;
const CELL_PADDING = 8;

function formatSummary({ labels, waitEstimate, isActive }) {
  if (labels.length === 0) return isActive ? "No one waiting" : "Closed";
  const countText = `${labels.length} waiting`;
  return waitEstimate ? `${countText} · ${formatWaitEstimate(waitEstimate)}` : countText;
}

function CardHeader({ name, summary }) {
  const { colors } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  const { contentWidth } = waitingSizes;
  const isStacked = estimateTextWidth(name, NAME_SIZE) + estimateTextWidth(summary, SUMMARY_SIZE) > contentWidth;

  return (
    <View style={[styles.header, !isStacked && styles.rowHeader]}>
      <BoardText size={isStacked ? fitFontSize([name], contentWidth, STACKED_NAME_SIZE) : NAME_SIZE}>{name}</BoardText>
      <BoardText size={isStacked ? STACKED_SUMMARY_SIZE : SUMMARY_SIZE} weight="regular" color={colors.onGradientMuted}>
        {summary}
      </BoardText>
    </View>
  );
}

/** One department's waiting labels in call order. `queue` is a card of paginateQueues. */
export default function WaitingCard({ queue }) {
  const styles = useBoardStyles(createStyles);
  const { columnCount, cellWidth } = waitingSizes;
  const cellTexts = getCellTexts(queue.labels, queue.rowCount * columnCount);
  const labelSize = fitFontSize(cellTexts, cellWidth - 2 * CELL_PADDING, MAX_LABEL_SIZE);

  return (
    <View style={styles.card}>
      <CardHeader name={queue.name} summary={formatSummary(queue)} />
      {Array.from({ length: queue.rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cellTexts.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((text, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <BoardText size={labelSize}>{text}</BoardText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
