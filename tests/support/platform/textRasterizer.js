/** Draws text with Pango, which shapes and wraps it as a phone does. Resolves to a sharp pipeline, black on white. */
export async function drawText({ text, isBold, fontSizeDots, widthDots }) {
  // Required on first use: most suites that assemble a platform never load the native library.
  const sharp = require("sharp");
  const markup = [...text].map((character) => `&#${character.codePointAt(0)};`).join("");
  const font = `Noto Sans ${isBold ? "Bold " : ""}${fontSizeDots}`;
  const glyphs = sharp({ text: { text: markup, font, dpi: 72, width: widthDots, align: "centre", wrap: "word-char" } });
  const padding = fontSizeDots / 4;
  const image = await glyphs.extend({ top: padding, bottom: padding, background: "black" }).png().toBuffer();
  return sharp(image).negate({ alpha: false }).ensureAlpha();
}

async function rasterizeText(request) {
  const { data, info } = await (await drawText(request)).raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export function createFakeTextRasterizer() {
  return { Surface: () => null, rasterizeText };
}
