export const colors = {
  ink: "#0f172a",
  inkSoft: "#334155",
  textSecondary: "#475569",
  textMuted: "#64748b",
  textDisabled: "#94a3b8",
  white: "#ffffff",
  black: "#000000",
  page: "#f8fafc",
  surface: "#ffffff",
  surfaceMuted: "#f1f5f9",
  border: "#e2e8f0",
  borderStrong: "#cbd5e1",
  divider: "#f1f5f9",
  accent: "#f97316",
  accentLight: "#fb923c",
  accentText: "#c2410c",
  live: "#4ade80",
  focus: "#3b82f6",
  backdrop: "rgba(15, 23, 42, 0.6)",
};

/** Status colors. Each `text` has a contrast of at least 4.5:1 on its `background` and on the page. */
export const tones = {
  neutral: { text: colors.textSecondary, background: colors.surfaceMuted, border: colors.border },
  accent: { text: colors.accentText, background: "#fff7ed", border: "#fed7aa" },
  success: { text: "#166534", background: "#dcfce7", border: "#bbf7d0" },
  warning: { text: "#92400e", background: "#fef3c7", border: "#fde68a" },
  failure: { text: "#b91c1c", background: "#fef2f2", border: "#fecaca" },
  info: { text: "#1e40af", background: "#eff6ff", border: "#bfdbfe" },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 28, pill: 999 };

export const sizes = {
  touchTarget: 48,
  control: 52,
  tile: 44,
  header: 76,
  sheetWidth: 480,
  readableWidth: 640,
  wideWidth: 1120,
  wideBreakpoint: 768,
};

export const typography = {
  hero: { fontSize: 84, fontWeight: "900", letterSpacing: -2 },
  display: { fontSize: 34, fontWeight: "900", letterSpacing: -0.5 },
  stat: { fontSize: 26, fontWeight: "900" },
  title: { fontSize: 24, fontWeight: "800", letterSpacing: -0.3 },
  heading: { fontSize: 20, fontWeight: "800" },
  number: { fontSize: 18, fontWeight: "800" },
  subheading: { fontSize: 16, fontWeight: "800" },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, fontWeight: "700" },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, fontWeight: "800" },
};
