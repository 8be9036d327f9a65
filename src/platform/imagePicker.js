import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { isWithinLogoByteLimit, MAX_LOGO_SIZE_PX } from "../../domain/branding";
import { DomainError } from "../../domain/DomainError";

const PHOTO_MIME_TYPES = ["image/jpeg", "image/heic", "image/heif"];

// Each list is tried in order until the result is within the byte limit.
const PHOTO_ENCODINGS = [0.9, 0.6].map((compress) => ({ format: SaveFormat.JPEG, compress, sizePx: MAX_LOGO_SIZE_PX }));

// Any other source may be transparent, which JPEG would fill in, so it shrinks instead. At 256 px even raw RGBA fits.
const GRAPHIC_ENCODINGS = [MAX_LOGO_SIZE_PX, 384, 256].map((sizePx) => ({ format: SaveFormat.PNG, sizePx }));

async function encodeImage(source, { sizePx, ...saveOptions }) {
  const scale = Math.min(1, sizePx / Math.max(source.width, source.height));
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  const image = await ImageManipulator.manipulate(source.uri)
    .resize({ width: scaleLength(source.width), height: scaleLength(source.height) })
    .renderAsync();
  const { base64 } = await image.saveAsync({ ...saveOptions, base64: true });
  return base64;
}

async function encodeLogo({ uri, mimeType }) {
  // The picker's own dimensions can be 0 or ignore the EXIF orientation; those of the decoded image are exact.
  const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
  for (const encoding of PHOTO_MIME_TYPES.includes(mimeType) ? PHOTO_ENCODINGS : GRAPHIC_ENCODINGS) {
    const base64 = await encodeImage({ uri, width, height }, encoding);
    if (isWithinLogoByteLimit(base64)) return `data:image/${encoding.format};base64,${base64}`;
  }
  throw new Error("every encoding exceeds MAX_LOGO_BYTE_COUNT");
}

/** Resolves to a data URL within the logo limits, or to null if the user cancels. The picker needs no permission. */
async function pickLogo() {
  try {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return canceled ? null : await encodeLogo(assets[0]);
  } catch (error) {
    throw new DomainError("LOGO_INVALID", `the picked image cannot be converted: ${error.message}`);
  }
}

export function createImagePickerAdapter() {
  return { pickLogo };
}
