/** Allocates the rows of one page to its departments round-robin, so that a long queue cannot hide a short one. */
function allocateRows(queues, metrics) {
  const { pageHeight, cardBaseHeight, cardGap, rowHeight, columnCount } = metrics;
  const cards = queues.map((queue) => ({ ...queue, rowCount: 0 }));
  const needsRow = ({ labels, rowCount }) => labels.length > rowCount * columnCount;
  let spareRowCount = Math.floor((pageHeight + cardGap - cards.length * (cardBaseHeight + cardGap)) / rowHeight);

  while (spareRowCount > 0 && cards.some(needsRow)) {
    for (const card of cards.filter(needsRow).slice(0, spareRowCount)) {
      card.rowCount += 1;
      spareRowCount -= 1;
    }
  }
  return cards;
}

/**
 * Splits `queues`, each with its `labels`, into pages of cards, each with the `rowCount` that it can show. The split
 * ignores queue lengths, so a department stays on the same page all day.
 */
export function paginateQueues(queues, metrics) {
  const { pageHeight, cardBaseHeight, cardGap, rowHeight } = metrics;
  const maxCardCount = Math.floor((pageHeight + cardGap) / (cardBaseHeight + rowHeight + cardGap));
  const pageCount = Math.ceil(queues.length / maxCardCount);
  const getStartIndex = (pageIndex) => Math.ceil((pageIndex * queues.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    allocateRows(queues.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)), metrics),
  );
}

/** The texts of a card's cells. If the labels do not fit, the last cell counts the rest, as in "+2". */
export function getCellTexts(labels, cellCount) {
  if (labels.length <= cellCount) return labels;
  return [...labels.slice(0, cellCount - 1), `+${labels.length - cellCount + 1}`];
}
