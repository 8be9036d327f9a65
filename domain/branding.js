export const DEFAULT_BRANDING = { primaryColor: "#14532d", accentColor: "#f97316", ticketHeader: "", ticketFooter: "" };
