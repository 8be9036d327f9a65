export const DEFAULT_BRANDING = { primaryColor: "#14532d", accentColor: "#f97316", ticketHeader: "", ticketFooter: "" };

export const MAX_TICKET_TEXT_LENGTH = 80;

export const MAX_LOGO_SIZE_PX = 512;

export const MAX_LOGO_BYTE_COUNT = 300 * 1024;

/** Half the width of 58 mm paper. A square bitmap of this size is 4.5 KB, which a slow printer link can carry. */
export const MAX_PRINT_LOGO_DOTS = 192;

/** Base64 encodes 3 bytes as 4 characters. */
export function isWithinLogoByteLimit(base64) {
  return base64.length <= (MAX_LOGO_BYTE_COUNT / 3) * 4;
}
