import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder";
import { convertBitmapToImage, cropSideMargins } from "./images";
import { CHARACTER_CELL, PAPER_SIZES } from "./paper";

const MAX_CACHED_IMAGE_COUNT = 32;

// ESC a 1. The library's align() pads text with spaces instead, which costs bytes and is up to half a cell off.
const ALIGN_CENTER_COMMAND = [0x1b, 0x61, 0x01];

// Above the midpoint, so that thin antialiased strokes and diacritics stay connected.
const TEXT_LUMINANCE_THRESHOLD = 170;

function createEncoder(widthMm) {
  return new ReceiptPrinterEncoder({
    language: "esc-pos",
    columns: PAPER_SIZES[widthMm].columnCount,
    newline: "\n",
    // Cheap printers support GS v 0 only.
    imageMode: "raster",
    feedAfterBlock: false,
    // Moves the last line past the tear bar of a printer that has no cutter.
    feedBeforeCut: 4,
  });
}

/**
 * Creates `encodeTicket(ticket, widthMm)`, which resolves to ESC/POS bytes. The logo and the lines that
 * `rasterizeText` draws are sent as images, and the bytes of recent images are reused.
 */
export function createTicketEncoder({ rasterizeText }) {
  const imageBytesByKey = new Map();

  async function encodeImage(element, widthMm) {
    const encoder = createEncoder(widthMm);
    if (element.type === "logo") return encoder.image(convertBitmapToImage(element.bitmap), {}).encode();
    const image = await rasterizeText({
      text: element.text,
      isBold: element.isBold,
      fontSizeDots: CHARACTER_CELL.heightDots * element.scale,
      widthDots: PAPER_SIZES[widthMm].widthDots,
    });
    return encoder.image(cropSideMargins(image), { threshold: TEXT_LUMINANCE_THRESHOLD }).encode();
  }

  async function getImageBytes(element, widthMm) {
    const key = JSON.stringify([element, widthMm]);
    const bytes = imageBytesByKey.get(key) ?? (await encodeImage(element, widthMm));
    // A Map iterates in insertion order, so reinserting leaves the least recently used key first.
    imageBytesByKey.delete(key);
    imageBytesByKey.set(key, bytes);
    if (imageBytesByKey.size > MAX_CACHED_IMAGE_COUNT) imageBytesByKey.delete(imageBytesByKey.keys().next().value);
    return bytes;
  }

  function encodeElement(element, widthMm) {
    if (element.type === "blankLine") return createEncoder(widthMm).newline().encode();
    if (element.type !== "text") return getImageBytes(element, widthMm);
    return createEncoder(widthMm).bold(element.isBold).size(element.scale).line(element.text).encode();
  }

  return async function encodeTicket(ticket, widthMm) {
    const header = createEncoder(widthMm).initialize().encode();
    const parts = await Promise.all(ticket.map((element) => encodeElement(element, widthMm)));
    const trailer = createEncoder(widthMm).cut("partial").encode();
    return Uint8Array.from([header, ALIGN_CENTER_COMMAND, ...parts, trailer].flatMap((part) => Array.from(part)));
  };
}
