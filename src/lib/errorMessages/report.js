export const reportErrorMessages = {
  EXPORT_FILE_FAILED: "The file couldn't be saved. Free some storage on this device and try again.",
  EXPORT_SHARE_FAILED: "The file couldn't be shared. Try again, or choose another app.",
  INVALID_CURSOR: "The export was interrupted. Start it again.",
  RANGE_REVERSED: "The start date is after the end date. Choose the earlier date first.",
  RANGE_TOO_LONG: ({ dayCount, maximum }) => `That's ${dayCount} days. A report covers up to ${maximum}.`,
};
