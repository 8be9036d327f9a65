import { normalizeText } from "../../../domain/schemas/fields";
import { formatWaitEstimate } from "../../../domain/waitEstimate";
import { formatCount, formatDate, formatTime } from "../format";
import { PAPER_SIZES } from "./paper";

const MAX_LABEL_SCALE = 6;
const MAX_DEPARTMENT_SCALE = 2;
const DIVIDER = "- - - - - - - - - - - -";
const BLANK_LINE = { type: "blankLine" };

/** The token of the test ticket and of the Branding preview. */
export function createSampleToken(issuedAt) {
  return {
    label: "A001",
    departmentName: "Sample ticket",
    issuedAt,
    waitingAheadCount: 3,
    waitEstimate: { minMinutes: 10, maxMinutes: 15 },
  };
}

function formatWaitingAhead(waitingAheadCount) {
  if (waitingAheadCount === 0) return "No one ahead of you";
  return `${formatCount(waitingAheadCount, "person", "people")} ahead of you`;
}

/** `text` in printable ASCII, or null if it has no such form. Phone keyboards insert typographic punctuation. */
function convertToAscii(text) {
  const asciiText = text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/[–—]/g, "-");
  return /^[ -~]*$/.test(asciiText) ? asciiText : null;
}

/**
 * Lays out a ticket as centered elements, from top to bottom: `{ type: "logo", bitmap }`, `{ type: "blankLine" }` and
 * `{ type: "text" | "rasterText", text, isBold, scale }`, where `scale` multiplies the printer's character cell.
 * Code pages differ by vendor, so only ASCII is "text", in the printer's font; the phone draws "rasterText".
 */
export function createTicket({ brand, token, timeZone, widthMm }) {
  const { widthDots, columnCount } = PAPER_SIZES[widthMm];
  const { printBitmap } = brand;
  const hasLogo = printBitmap && printBitmap.width <= widthDots;

  // Text takes the largest scale at which it fits one line. Control characters would be printer commands.
  function createTextElement(rawText, { isBold = false, maxScale = 1 } = {}) {
    const text = normalizeText(rawText);
    if (!text) return null;
    const asciiText = convertToAscii(text);
    const scale = Math.max(1, Math.min(maxScale, Math.floor(columnCount / [...text].length)));
    return { type: asciiText ? "text" : "rasterText", text: asciiText ?? text, isBold, scale };
  }

  return [
    ...(hasLogo ? [{ type: "logo", bitmap: printBitmap }, BLANK_LINE] : []),
    createTextElement(brand.name, { isBold: true }),
    createTextElement(brand.ticketHeader),
    createTextElement(DIVIDER),
    createTextElement(token.departmentName, { isBold: true, maxScale: MAX_DEPARTMENT_SCALE }),
    BLANK_LINE,
    createTextElement(token.label, { isBold: true, maxScale: MAX_LABEL_SCALE }),
    BLANK_LINE,
    createTextElement(formatWaitingAhead(token.waitingAheadCount)),
    token.waitEstimate && createTextElement(`Estimated wait: ${formatWaitEstimate(token.waitEstimate)}`),
    createTextElement(DIVIDER),
    createTextElement(`${formatDate(token.issuedAt, timeZone)}, ${formatTime(token.issuedAt, timeZone)}`),
    createTextElement(brand.ticketFooter),
  ].filter(Boolean);
}
