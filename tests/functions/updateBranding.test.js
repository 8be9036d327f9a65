import { DEFAULT_BRANDING } from "../../domain/branding.js";
import { serializeFields } from "../../functions/src/core/documents.js";
import { addMember, createTestCompany, readDocument } from "../support/fixtures.js";
import { createNoiseImage, createSolidImage, encodeDataUrl, formatDataUrl } from "../support/images.js";

const BRANDING = { primaryColor: "#1e3a8a", accentColor: "#facc15", ticketHeader: "Welcome", ticketFooter: "Thanks" };
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

let company;

beforeEach(async () => {
  company = await createTestCompany({ departments: [] });
});

function updateBranding(fields) {
  return company.admin.client.updateBranding({ ...BRANDING, ...fields });
}

function readLogo() {
  return readDocument(company.refs.branding.doc("logo"));
}

async function storePrintBitmap(image, format) {
  await updateBranding({ logoUrl: await encodeDataUrl(image, format) });
  const { printBitmap } = await readLogo();
  return { ...printBitmap, bytes: [...Buffer.from(printBitmap.data, "base64")] };
}

async function expectNothingStored() {
  expect(await readDocument(company.refs.company)).toMatchObject(DEFAULT_BRANDING);
  expect(await readLogo()).toBeNull();
}

async function encodeTruncatedImage(format) {
  const bytes = await createNoiseImage({ width: 64, height: 64 }).toFormat(format).toBuffer();
  return formatDataUrl(format, bytes.subarray(0, bytes.length * 0.7));
}

test("colors and ticket text are stored in normalized form", async () => {
  await updateBranding({ primaryColor: " ABC ", ticketHeader: "  Phòng khám\u001b\nHòa Bình ", ticketFooter: "" });

  expect(await readDocument(company.refs.company)).toMatchObject({
    primaryColor: "#aabbcc",
    accentColor: "#facc15",
    ticketHeader: "Phòng khám Hòa Bình",
    ticketFooter: "",
  });
});

test("a plan sent with the branding is not stored", async () => {
  await updateBranding({ plan: "free", planExpiresAt: 1 });

  expect(await readDocument(company.refs.company)).toMatchObject({ plan: "pro", planExpiresAt: null });
});

test.each([
  ["the Free plan", { plan: "free" }],
  ["an expired Pro plan", { planExpiresAt: 1 }],
])("%s cannot update the branding", async (_, planFields) => {
  await company.refs.company.update(serializeFields(planFields));

  await expect(updateBranding()).rejects.toMatchObject({ details: { reason: "PLAN_LIMIT", limit: "branding" } });
  await expectNothingStored();
});

test("staff cannot update the branding", async () => {
  const staff = await addMember(company);

  await expect(staff.client.updateBranding(BRANDING)).rejects.toMatchObject({ reason: "ADMIN_REQUIRED" });
});

test.each(["png", "jpeg"])("a %s logo of 512 px is stored with a print bitmap of 192 dots", async (format) => {
  const logoUrl = await encodeDataUrl(createSolidImage({ width: 512, height: 512 }), format);

  await updateBranding({ logoUrl });

  const data = Buffer.alloc((192 * 192) / 8, 0xff).toString("base64");
  expect(await readLogo()).toMatchObject({ logoUrl, printBitmap: { width: 192, height: 192, data } });
});

test("an omitted logoUrl keeps the logo", async () => {
  const logoUrl = await encodeDataUrl(createSolidImage());
  await updateBranding({ logoUrl });

  await updateBranding();

  expect(await readLogo()).toMatchObject({ logoUrl });
});

test("a null logoUrl removes the logo", async () => {
  await updateBranding({ logoUrl: await encodeDataUrl(createSolidImage()) });

  await updateBranding({ logoUrl: null });

  expect(await readLogo()).toBeNull();
});

test.each([
  ["is 513 px wide", () => encodeDataUrl(createSolidImage({ width: 513 })), "LOGO_INVALID"],
  ["is 513 px high", () => encodeDataUrl(createSolidImage({ height: 513 })), "LOGO_INVALID"],
  ["exceeds 300 KB", () => encodeDataUrl(createNoiseImage({ width: 512, height: 512 })), "INVALID_INPUT"],
  ["is a WebP", () => encodeDataUrl(createSolidImage(), "webp"), "INVALID_INPUT"],
  ["is not a data URL", () => "logo.png", "INVALID_INPUT"],
  ["is text declared as PNG", () => formatDataUrl("png", Buffer.from("not an image")), "LOGO_INVALID"],
  [
    "is a GIF declared as PNG",
    async () => formatDataUrl("png", await createSolidImage().gif().toBuffer()),
    "LOGO_INVALID",
  ],
  ["is a truncated PNG", () => encodeTruncatedImage("png"), "LOGO_INVALID"],
  ["is a truncated JPEG", () => encodeTruncatedImage("jpeg"), "LOGO_INVALID"],
])("a logo that %s is refused and nothing is stored", async (_, createLogoUrl, reason) => {
  await expect(updateBranding({ logoUrl: await createLogoUrl() })).rejects.toMatchObject({ reason });
  await expectNothingStored();
});

describe("the print bitmap", () => {
  test("has transparent pixels as white, and the leftmost dot in the most significant bit", async () => {
    const image = createSolidImage({ width: 4, height: 8 }).extend({ right: 188, background: TRANSPARENT });

    const { bytes } = await storePrintBitmap(image);

    const expectedRow = [0xf0, ...Array(23).fill(0)];
    expect(bytes).toEqual(Array(8).fill(expectedRow).flat());
  });

  test("keeps the aspect ratio, centered in padding to a multiple of 8", async () => {
    const { width, height, bytes } = await storePrintBitmap(createSolidImage({ width: 24, height: 384 }));

    expect({ width, height }).toEqual({ width: 16, height: 192 });
    expect(bytes).toEqual(Array(192).fill([0x3f, 0xfc]).flat());
  });

  test("shows a mid-tone color as a pattern, not as blank paper", async () => {
    const { bytes } = await storePrintBitmap(createSolidImage({ background: "#f97316" }));

    expect(bytes.some((byte) => byte !== 0 && byte !== 0xff)).toBe(true);
  });

  test.each(["b-w", "grey16", "rgb16"])("has one bit a dot for a PNG in color space %s", async (colorSpace) => {
    const { bytes } = await storePrintBitmap(createSolidImage().toColourspace(colorSpace));

    expect(bytes).toEqual(Array((192 * 192) / 8).fill(0xff));
  });
});
