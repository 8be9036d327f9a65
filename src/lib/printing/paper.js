/** The printable area of a 203 dpi printer, by paper width in millimeters. */
export const PAPER_SIZES = {
  58: { widthDots: 384, columnCount: 32 },
  80: { widthDots: 576, columnCount: 48 },
};

export const DEFAULT_PAPER_WIDTH_MM = 58;

/** One character cell of the printer's built-in font at scale 1. */
export const CHARACTER_CELL = { widthDots: 12, heightDots: 24 };

/** The default distance between two lines at scale 1. */
export const LINE_HEIGHT_DOTS = 30;

/** The font size at which a monospace glyph, which advances 0.6 em, is one character cell wide. */
export const MONOSPACE_FONT_SIZE_DOTS = 20;

/** Leaves room for the marks above and below Arabic, Devanagari and Vietnamese letters. */
export const RASTER_LINE_HEIGHT_EM = 1.5;
