import { View } from "react-native";
import { useBoardStyles, useBoardTheme } from "../../hooks/useBoardStyles";
import { fitFontSize } from "../../lib/display/textFit";
import { boardSizes } from "../../styles/display/boardMetrics";
import { createStyles } from "../../styles/display/Board.styles";
import BoardColumn from "./BoardColumn";
import BoardNotice from "./BoardNotice";
import BoardText from "./BoardText";
import EarlierCalls from "./EarlierCalls";
import FeaturedCall from "./FeaturedCall";
import WaitingColumn from "./WaitingColumn";

const { gap, columnGap, messageHeight, sideColumnWidth } = boardSizes;
const MAX_MESSAGE_SIZE = 38;

function MessageLine({ message }) {
  const { contentWidth } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  return (
    <View style={styles.messageLine}>
      <BoardText size={fitFontSize([message], contentWidth - gap, MAX_MESSAGE_SIZE)} weight="regular">
        {message}
      </BoardText>
    </View>
  );
}

function Welcome() {
  return <BoardNotice icon="ticket" title="Welcome" message={"Your number will appear here\nwhen it's your turn."} />;
}

/**
 * The body of a BoardFrame. `calls` and `queues` are those of useBoardData, `queues` is not empty, and `flashingIds`
 * are the ids of the calls that flash.
 */
export default function Board({ layout, calls, queues, flashingIds, message }) {
  const { contentWidth, bodyHeight } = useBoardTheme();
  const styles = useBoardStyles(createStyles);
  const isSplit = layout === "split";
  const [featuredCall, ...earlierCalls] = calls;
  const mainWidth = isSplit || featuredCall ? contentWidth - sideColumnWidth - columnGap : contentWidth;
  // Counter names repeat across departments, so a board of several names the department too.
  const featuredQueue = queues.length > 1 ? queues.find(({ id }) => id === featuredCall?.departmentId) : null;

  return (
    <>
      <View style={styles.columns}>
        <BoardColumn title="Now calling" width={mainWidth}>
          {featuredCall ? (
            <FeaturedCall
              call={featuredCall}
              departmentName={featuredQueue?.name}
              isFlashing={flashingIds.includes(featuredCall.id)}
              width={mainWidth}
            />
          ) : (
            <Welcome />
          )}
          {isSplit && featuredCall && <EarlierCalls calls={earlierCalls} flashingIds={flashingIds} width={mainWidth} />}
        </BoardColumn>
        {isSplit && <WaitingColumn queues={queues} height={message ? bodyHeight - messageHeight - gap : bodyHeight} />}
        {!isSplit && featuredCall && (
          <BoardColumn title="Called earlier" width={sideColumnWidth}>
            <EarlierCalls isVertical calls={earlierCalls} flashingIds={flashingIds} width={sideColumnWidth} />
          </BoardColumn>
        )}
      </View>
      {Boolean(message) && <MessageLine message={message} />}
    </>
  );
}
