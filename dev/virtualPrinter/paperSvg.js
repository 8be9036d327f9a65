import { convertBitmapToSvgPath } from "../../src/lib/printing/images";
import { CHARACTER_CELL, MONOSPACE_FONT_SIZE_DOTS, PAPER_SIZES } from "../../src/lib/printing/paper";
import { measureElement } from "./escPosDecoder";

const MARGIN_DOTS = 32;
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
const BASELINE_DOTS = 19;

function drawElement(element) {
  if (element.type === "image") return `<path d="${convertBitmapToSvgPath(element.bitmap)}"/>`;
  const { text, isBold, widthScale, heightScale } = element;
  const glyphs = [...text].map(
    (character, index) =>
      `<text x="${index * CHARACTER_CELL.widthDots}" y="${BASELINE_DOTS}">&#${character.charCodeAt(0)};</text>`,
  );
  return `<g transform="scale(${widthScale} ${heightScale})" font-weight="${isBold ? 700 : 400}">${glyphs.join("")}</g>`;
}

/** Draws a ticket of the virtual printer at one pixel per dot. Returns `{ svg, width, height }`. */
export function drawPaperSvg({ widthMm, elements }) {
  const { widthDots } = PAPER_SIZES[widthMm];
  const width = widthDots + 2 * MARGIN_DOTS;
  let height = MARGIN_DOTS;
  let content = "";
  for (const element of elements) {
    const size = measureElement(element);
    const x = MARGIN_DOTS + Math.floor((widthDots - size.width) * ALIGNMENT_FACTORS[element.alignment]);
    content += `<g transform="translate(${x} ${height})">${drawElement(element)}</g>`;
    height += size.height;
  }
  const font = `font-family="Noto Sans Mono, Menlo, monospace" font-size="${MONOSPACE_FONT_SIZE_DOTS}"`;
  const root = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ${font}>`;
  return { svg: `${root}<rect width="100%" height="100%" fill="white"/>${content}</svg>`, width, height };
}
