import { DEFAULT_BRANDING, isWithinLogoByteLimit, MAX_LOGO_BYTE_COUNT } from "../../domain/branding.js";
import { colorSchema, updateBrandingSchema } from "../../domain/schemas/branding.js";

test.each(["#abc", "abc", "AABBCC", "#aabbcc", " #AaBbCc "])("color %j is parsed as #aabbcc", (text) => {
  expect(colorSchema.parse(text)).toBe("#aabbcc");
});

test.each(["", "#", "#ab", "#abcd", "#aabbccdd", "##abc", "#ggg", "red", null])("color %j is refused", (text) => {
  expect(colorSchema.safeParse(text).error.issues).toMatchObject([{ message: "Enter a color like #14532d." }]);
});

test.each(["ticketHeader", "ticketFooter"])("%s takes at most 80 characters", (fieldName) => {
  const parseText = (text) =>
    updateBrandingSchema.safeParse({ ...DEFAULT_BRANDING, companyId: "a", [fieldName]: text });

  expect(parseText("é".repeat(80)).success).toBe(true);
  expect(parseText("é".repeat(81)).error.issues).toMatchObject([{ path: [fieldName] }]);
});

test("the logo byte limit is exact", () => {
  expect(isWithinLogoByteLimit(Buffer.alloc(MAX_LOGO_BYTE_COUNT).toString("base64"))).toBe(true);
  expect(isWithinLogoByteLimit(Buffer.alloc(MAX_LOGO_BYTE_COUNT + 1).toString("base64"))).toBe(false);
});
