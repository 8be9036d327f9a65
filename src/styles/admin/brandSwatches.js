import { DEFAULT_BRANDING } from "../../../domain/branding";

/** The suggested colors of the Branding screen, by the name that a screen reader speaks. */
export const brandSwatches = {
  primary: {
    Forest: DEFAULT_BRANDING.primaryColor,
    Navy: "#1e3a8a",
    Purple: "#581c87",
    Wine: "#881337",
    Slate: "#334155",
  },
  accent: {
    Orange: DEFAULT_BRANDING.accentColor,
    Yellow: "#facc15",
    Mint: "#34d399",
    Sky: "#38bdf8",
    Pink: "#f472b6",
  },
};
