// Ordered dithering keeps mid-tone brand colors visible, which one threshold would print as blank paper. The
// thresholds span 48 to 228, so that near-black stays solid and near-white stays clean.
const DITHER_THRESHOLDS = [
  [0, 8, 2, 10],
  [12, 4, 14, 6],
  [3, 11, 1, 9],
  [15, 7, 13, 5],
].map((row) => row.map((rank) => 48 + rank * 12));

function roundUpToByte(dotCount) {
  return Math.ceil(dotCount / 8) * 8;
}

/**
 * Converts 8-bit grayscale pixels to 1 bit a dot: row-major, most significant bit first, 1 for black, in base64. The
 * image is centered in white padding that makes both dimensions multiples of 8.
 */
export function createPrintBitmap(pixels, imageSize) {
  const width = roundUpToByte(imageSize.width);
  const height = roundUpToByte(imageSize.height);
  const left = Math.floor((width - imageSize.width) / 2);
  const top = Math.floor((height - imageSize.height) / 2);
  const bytes = Buffer.alloc((width * height) / 8);

  pixels.forEach((luminance, pixelIndex) => {
    const x = left + (pixelIndex % imageSize.width);
    const y = top + Math.floor(pixelIndex / imageSize.width);
    if (luminance < DITHER_THRESHOLDS[y % 4][x % 4]) bytes[Math.floor((y * width + x) / 8)] |= 0x80 >> (x % 8);
  });
  return { width, height, data: bytes.toString("base64") };
}
