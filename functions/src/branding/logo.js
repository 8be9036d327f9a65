import { MAX_LOGO_SIZE_PX, MAX_PRINT_LOGO_DOTS } from "../../../domain/branding.js";
import { DomainError } from "../../../domain/DomainError.js";
import { createPrintBitmap } from "./printBitmap.js";

function refuseLogo(message) {
  throw new DomainError("LOGO_INVALID", `logoUrl ${message}`, { field: "logoUrl" });
}

function refuseUndecodableLogo(error) {
  refuseLogo(`cannot be decoded: ${error.message}`);
}

/** The `branding/logo` document for a data URL. Throws LOGO_INVALID unless all of its pixels decode as declared. */
export async function createLogoDocument(logoUrl) {
  // Imported here, because loading the native library would lengthen the cold start of every other action.
  const { default: sharp } = await import("sharp");
  const [header, base64] = logoUrl.split(",");
  const image = sharp(Buffer.from(base64, "base64"), { autoOrient: true });

  const { format, width, height } = await image.metadata().catch(refuseUndecodableLogo);
  if (header !== `data:image/${format};base64`) refuseLogo(`declares "${header}" but contains format "${format}"`);
  if (Math.max(width, height) > MAX_LOGO_SIZE_PX) {
    refuseLogo(`is ${width} x ${height} px; the maximum is ${MAX_LOGO_SIZE_PX}`);
  }

  const { data: pixels, info: imageSize } = await image
    .flatten({ background: "white" })
    .resize(MAX_PRINT_LOGO_DOTS, MAX_PRINT_LOGO_DOTS, { fit: "inside" })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUndecodableLogo);
  return { logoUrl, printBitmap: createPrintBitmap(pixels, imageSize) };
}
