export const displayErrorMessages = {
  DISPLAY_EXIT_FORBIDDEN: ({ companyName }) => `Only an admin of ${companyName} can exit display mode.`,
  PAIRING_CODE_EXPIRED: "This code has expired. Enter the new code shown on the display.",
  PAIRING_CODE_UNKNOWN: "No display is showing this code. Check it and try again.",
  PAIRING_CODE_USED: "This code was already used. Look for the display in your list, or enter its new code.",
};
