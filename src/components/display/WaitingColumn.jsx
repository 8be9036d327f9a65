import { useEffect, useState } from "react";
import { View } from "react-native";
import { useBoardStyles } from "../../hooks/useBoardStyles";
import { paginateQueues } from "../../lib/display/waitingPages";
import { boardSizes, waitingSizes } from "../../styles/display/boardMetrics";
import { createStyles } from "../../styles/display/WaitingColumn.styles";
import BoardColumn from "./BoardColumn";
import WaitingCard from "./WaitingCard";

const PAGE_DURATION_MS = 8000;

function usePageRotation(pageCount) {
  const [rotationCount, setRotationCount] = useState(0);
  useEffect(() => {
    if (pageCount <= 1) return undefined;
    const timer = setInterval(() => setRotationCount((count) => count + 1), PAGE_DURATION_MS);
    return () => clearInterval(timer);
  }, [pageCount]);
  return rotationCount % pageCount;
}

function PageIndicator({ pageIndex, pageCount }) {
  const styles = useBoardStyles(createStyles);
  return (
    <View accessible aria-label={`Page ${pageIndex + 1} of ${pageCount}`} style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

/** The cards of `queues`, which is not empty. Those that do not fit in `height` board units rotate in pages. */
export default function WaitingColumn({ queues, height }) {
  const pages = paginateQueues(queues, { ...waitingSizes, pageHeight: height - boardSizes.titleHeight });
  const pageIndex = usePageRotation(pages.length);
  const indicator = pages.length > 1 && <PageIndicator pageIndex={pageIndex} pageCount={pages.length} />;

  return (
    <BoardColumn title="Waiting" width={boardSizes.sideColumnWidth} accessory={indicator}>
      {pages[pageIndex].map((queue) => (
        <WaitingCard key={queue.id} queue={queue} />
      ))}
    </BoardColumn>
  );
}
