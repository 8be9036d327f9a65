import { RASTER_LINE_HEIGHT_EM } from "../../src/lib/printing/paper";

function wrapText(context, text, maxWidth) {
  const lines = [""];
  const fitsLine = (line) => context.measureText(line.trim()).width <= maxWidth;
  const splitText = (value, granularity) =>
    Array.from(new Intl.Segmenter(undefined, { granularity }).segment(value), ({ segment }) => segment);
  const pieces = splitText(text, "word").flatMap((word) => (fitsLine(word) ? word : splitText(word, "grapheme")));
  for (const piece of pieces) {
    if (fitsLine(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trim());
}

async function rasterizeText({ text, isBold, fontSizeDots, widthDots }) {
  const font = `${isBold ? "bold" : "normal"} ${fontSizeDots}px sans-serif`;
  const lineHeight = fontSizeDots * RASTER_LINE_HEIGHT_EM;
  const canvas = document.createElement("canvas");
  const context = Object.assign(canvas.getContext("2d"), { font });
  const lines = wrapText(context, text, widthDots);

  // Resizing a canvas resets its context.
  Object.assign(canvas, { width: widthDots, height: lines.length * lineHeight, dir: "auto", textContent: text });
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, { font, fillStyle: "black", textAlign: "center", textBaseline: "middle" });
  lines.forEach((line, index) => context.fillText(line, widthDots / 2, (index + 0.5) * lineHeight));
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

export function createBrowserTextRasterizer() {
  return { Surface: () => null, rasterizeText };
}
