// The board is specified in board units: the pixels of a 1920 × 1080 screen. Its `scale` converts them to dp.
const REFERENCE_WIDTH = 1920;
const REFERENCE_HEIGHT = 1080;

// A TV may crop this fraction of each edge.
const OVERSCAN_FRACTION = 0.05;

export const boardSizes = {
  gap: 20,
  columnGap: 44,
  headerHeight: 88,
  titleHeight: 48,
  messageHeight: 64,
  sideColumnWidth: 620,
  tileHeight: 160,
  cardRadius: 28,
  cellGap: 12,
};

const CARD_PADDING = { horizontal: 26, vertical: 18 };
const CARD_HEADER_HEIGHT = 68;
const CELL_HEIGHT = 72;
const CELL_COLUMN_COUNT = 3;
const CARD_CONTENT_WIDTH = boardSizes.sideColumnWidth - 2 * CARD_PADDING.horizontal;

/** The sizes of a department's card. Pages are computed from them, so they are fixed and never measured. */
export const waitingSizes = {
  cardGap: boardSizes.gap,
  cardPadding: CARD_PADDING,
  cardBaseHeight: CARD_HEADER_HEIGHT + 2 * CARD_PADDING.vertical,
  headerHeight: CARD_HEADER_HEIGHT,
  contentWidth: CARD_CONTENT_WIDTH,
  columnCount: CELL_COLUMN_COUNT,
  rowHeight: CELL_HEIGHT + boardSizes.cellGap,
  cellHeight: CELL_HEIGHT,
  cellWidth: (CARD_CONTENT_WIDTH - (CELL_COLUMN_COUNT - 1) * boardSizes.cellGap) / CELL_COLUMN_COUNT,
};

/** The `scale` of a board of `width` × `height` dp, and its margins and content size in board units. */
export function getBoardMetrics({ width, height }) {
  const scale = Math.min(width / REFERENCE_WIDTH, height / REFERENCE_HEIGHT);
  const marginX = (width / scale) * OVERSCAN_FRACTION;
  const marginY = (height / scale) * OVERSCAN_FRACTION;
  const contentWidth = width / scale - 2 * marginX;
  const bodyHeight = height / scale - 2 * marginY - boardSizes.headerHeight - boardSizes.gap;
  return { scale, marginX, marginY, contentWidth, bodyHeight };
}
