import { toByteArray } from "base64-js";

// An image is `{ width, height, data }` with four RGBA bytes per pixel. A bitmap has one bit per pixel, row-major,
// most significant bit first, 1 for black, and its `data` is base64.

const CHANNEL_COUNT = 4;
const WHITE = 255;

function createDotReader({ width, data }) {
  const bytes = toByteArray(data);
  return (x, y) => Boolean(bytes[(y * width + x) >> 3] & (0x80 >> (x % 8)));
}

export function convertBitmapToImage(bitmap) {
  const { width, height } = bitmap;
  const isBlack = createDotReader(bitmap);
  const data = new Uint8Array(width * height * CHANNEL_COUNT).fill(WHITE);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * CHANNEL_COUNT;
      if (isBlack(x, y)) data.fill(0, offset, offset + 3);
    }
  }
  return { width, height, data };
}

/** An SVG path that fills the black dots of `bitmap`, with one rectangle per horizontal run. */
export function convertBitmapToSvgPath(bitmap) {
  const isBlack = createDotReader(bitmap);
  let path = "";
  for (let y = 0; y < bitmap.height; y++) {
    for (let x = 0; x < bitmap.width; x++) {
      const startX = x;
      while (x < bitmap.width && isBlack(x, y)) x++;
      if (x > startX) path += `M${startX} ${y}H${x}v1H${startX}z`;
    }
  }
  return path;
}

/** Removes the white columns on both sides of `image`. Each column costs transfer time, and the printer centers. */
export function cropSideMargins(image) {
  const { width, height, data } = image;
  const isColumnWhite = (x) => {
    for (let y = 0; y < height; y++) if (data[(y * width + x) * CHANNEL_COUNT] < WHITE) return false;
    return true;
  };
  let startX = 0;
  let endX = width;
  while (endX - startX > 1 && isColumnWhite(startX)) startX++;
  while (endX - startX > 1 && isColumnWhite(endX - 1)) endX--;

  const croppedWidth = endX - startX;
  const croppedData = new Uint8Array(croppedWidth * height * CHANNEL_COUNT);
  for (let y = 0; y < height; y++) {
    const row = data.subarray((y * width + startX) * CHANNEL_COUNT, (y * width + endX) * CHANNEL_COUNT);
    croppedData.set(row, y * croppedWidth * CHANNEL_COUNT);
  }
  return { width: croppedWidth, height, data: croppedData };
}
