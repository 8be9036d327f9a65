import { View } from "react-native";
import { useBoardStyles, useBoardTheme } from "../../hooks/useBoardStyles";
import { fitFontSize } from "../../lib/display/textFit";
import { createStyles } from "../../styles/display/FeaturedCall.styles";
import Icon from "../Icon";
import BoardText from "./BoardText";
import CallCard from "./CallCard";

const PADDING = 48;
const ARROW_WIDTH = 130;
const MAX_LABEL_SIZE = 330;
const MAX_COUNTER_SIZE = 100;
const MAX_DEPARTMENT_SIZE = 42;

/** The newest call, `width` board units wide. `departmentName` is optional. */
export default function FeaturedCall({ call, departmentName, isFlashing, width }) {
  const { scale, colors } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  const textWidth = width - 2 * PADDING;
  const labelSize = fitFontSize([call.label], textWidth, MAX_LABEL_SIZE);
  // Capitals and digits leave the top and bottom of their line empty.
  const labelMargin = -0.14 * labelSize * scale;
  const counterSize = fitFontSize([call.counterName], textWidth - ARROW_WIDTH, MAX_COUNTER_SIZE);

  return (
    <CallCard call={call} isFeatured isFlashing={isFlashing}>
      {Boolean(departmentName) && (
        <BoardText size={fitFontSize([departmentName], textWidth, MAX_DEPARTMENT_SIZE)} color={colors.onAccent}>
          {departmentName}
        </BoardText>
      )}
      <BoardText size={labelSize} weight="black" color={colors.onAccent} style={{ marginVertical: labelMargin }}>
        {call.label}
      </BoardText>
      <View style={styles.counterRow}>
        <Icon name="arrow-forward" size={counterSize * scale} color={colors.onAccent} />
        <BoardText size={counterSize} color={colors.onAccent}>
          {call.counterName}
        </BoardText>
      </View>
    </CallCard>
  );
}
