// Draws the app's icons into assets/. Usage: node dev/assets/generateIcons.js (the banner needs the Roboto font).
import sharp from "sharp";

const ACCENT_COLOR = "#f97316";
const INK_COLOR = "#0f172a";
const PRIMARY_COLOR = "#14532d";

// 100 by 64 units around the origin, with a notch in each short side.
const TICKET_OUTLINE =
  "M-42-32H42a8 8 0 0 1 8 8V-10a10 10 0 0 0 0 20V24a8 8 0 0 1-8 8H-42a8 8 0 0 1-8-8V10a10 10 0 0 0 0-20V-24a8 8 0 0 1 8-8Z";
const PERFORATION = [-26, -11.5, 3, 17.5].map((y) => `M16 ${y}h5.5v8.5h-5.5Z`).join("");

function drawTicket({ x, y, length }) {
  const transform = `translate(${x} ${y}) rotate(-45) scale(${length / 100})`;
  return `<path d="${TICKET_OUTLINE}${PERFORATION}" fill="${INK_COLOR}" fill-rule="evenodd" transform="${transform}"/>`;
}

function drawMark({ x = 0, y = 0, size, cornerRadius = size * 0.26 }) {
  const tile = `<rect x="${x}" y="${y}" width="${size}" height="${size}" rx="${cornerRadius}" fill="${ACCENT_COLOR}"/>`;
  return tile + drawTicket({ x: x + size / 2, y: y + size / 2, length: size * 0.58 });
}

function drawBanner() {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${INK_COLOR}"/><stop offset="1" stop-color="${PRIMARY_COLOR}"/>
    </linearGradient>
    <rect width="320" height="180" fill="url(#background)"/>
    ${drawMark({ x: 34, y: 58, size: 64 })}
    <text x="112" y="104" font-family="Roboto" font-weight="900" font-size="39" fill="#fff">Callboard</text>`;
}

function renderImage(content, width, height = width) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`),
  );
}

// The App Store rejects an icon with an alpha channel, and rounds the corners itself.
await renderImage(drawMark({ size: 1024, cornerRadius: 0 }), 1024)
  .removeAlpha()
  .toFile("assets/icon.png");
// A launcher may crop an adaptive icon to a circle of 61% of its width.
await renderImage(drawTicket({ x: 512, y: 512, length: 410 }), 1024).toFile("assets/adaptive-icon.png");
await renderImage(drawMark({ size: 1024 }), 1024).toFile("assets/splash-icon.png");
await renderImage(drawBanner(), 320, 180).toFile("assets/tv-banner.png");
