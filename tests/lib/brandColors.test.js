import { colord } from "colord";
import fc from "fast-check";
import { DEFAULT_BRANDING } from "../../domain/branding";
import { deriveBrandColors } from "../../src/lib/brandColors";
import { colors, tones } from "../../src/styles/theme";

const MIN_CONTRAST = 4.5;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const hexColorArbitrary = fc
  .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
  .map(([r, g, b]) => colord({ r, g, b }).toHex());

function mixColors(firstColor, secondColor, fraction) {
  const [first, second] = [colord(firstColor).toRgb(), colord(secondColor).toRgb()];
  const mixChannel = (channel) => first[channel] + (second[channel] - first[channel]) * fraction;
  return colord({ r: mixChannel("r"), g: mixChannel("g"), b: mixChannel("b") });
}

function applyOverlay(background, overlay) {
  return mixColors(background, overlay, colord(overlay).alpha());
}

test("the default branding gives the navy to green gradient and dark text on orange", () => {
  expect(deriveBrandColors(DEFAULT_BRANDING)).toMatchObject({
    gradient: ["#0f172a", "#14532d"],
    accent: "#f97316",
    onAccent: "#0f172a",
  });
});

test("a light primaryColor is darkened and keeps its hue", () => {
  const { gradient } = deriveBrandColors({ ...DEFAULT_BRANDING, primaryColor: "#7dd3fc" });

  expect(colord(gradient[1]).isDark()).toBe(true);
  expect(Math.abs(colord(gradient[1]).hue() - colord("#7dd3fc").hue())).toBeLessThanOrEqual(2);
});

test("text on any accentColor has a contrast of at least 4.5", () => {
  const property = fc.property(hexColorArbitrary, (accentColor) => {
    const { accent, onAccent } = deriveBrandColors({ ...DEFAULT_BRANDING, accentColor });

    expect(colord(onAccent).contrast(accent)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("text at any point of any gradient, and on its overlays, has a contrast of at least 4.5", () => {
  const property = fc.property(hexColorArbitrary, fc.nat(10), (primaryColor, step) => {
    const { gradient, overlay, onGradient, onGradientMuted } = deriveBrandColors({ ...DEFAULT_BRANDING, primaryColor });
    const panel = applyOverlay(mixColors(...gradient, step / 10), overlay);

    expect(panel.contrast(onGradientMuted)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    expect(applyOverlay(panel, overlay).contrast(onGradient)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(Object.keys(tones))(
  "the %s tone has a contrast of at least 4.5 on its background and on the page",
  (name) => {
    const { text, background } = tones[name];

    expect(colord(text).contrast(background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    expect(colord(text).contrast(colors.page)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
