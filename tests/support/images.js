import sharp from "sharp";

export function createSolidImage({ width = 64, height = 64, background = "black" } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Noise is the least compressible image of its size. */
export function createNoiseImage({ width, height, channels = 3 }) {
  return sharp({ create: { width, height, channels, noise: { type: "gaussian", mean: 128, sigma: 100 } } });
}

export function formatDataUrl(format, bytes) {
  return `data:image/${format};base64,${bytes.toString("base64")}`;
}

export async function encodeDataUrl(image, format = "png") {
  return formatDataUrl(format, await image.toFormat(format).toBuffer());
}
