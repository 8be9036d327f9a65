import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder";
import fc from "fast-check";
import { createVirtualPrinter } from "../../dev/virtualPrinter/virtualPrinter";
import { convertBitmapToImage, cropSideMargins } from "../../src/lib/printing/images";
import { createTicket } from "../../src/lib/printing/ticket";
import { createTicketEncoder } from "../../src/lib/printing/ticketEncoder";
import { createFakeTextRasterizer } from "../support/platform/textRasterizer";
import { createTicketContent, encodeTestTicket, getBitmaps, getTextLines, LOGO_BITMAP } from "../support/printing";

const DIVIDER = "- - - - - - - - - - - -";

const LONGEST_FIELDS = {
  brand: {
    name: "Riverside Community Health Centre and Family Medicine Clinic",
    ticketHeader: "Welcome. Please take a seat and watch the screen for your number to be displayed",
    ticketFooter: "Open Monday to Friday from 08:00 to 18:00 and on Saturdays from 09:00 to 13:00 h",
  },
  token: {
    label: "ABC1000",
    departmentName: "Outpatient Billing and Insurance Claims.",
    issuedAt: Date.parse("2027-09-22T20:42:00Z"),
    waitingAheadCount: 1999,
    waitEstimate: { minMinutes: 120, maxMinutes: 180 },
  },
};

/** Decodes the ticket's bytes on a virtual printer. Throws unless they are exactly one ticket that fits the paper. */
async function printTicket({ widthMm = 58, ...fields } = {}) {
  const printer = createVirtualPrinter({ widthMm, bufferSize: Infinity });
  printer.receiveBytes(await encodeTestTicket({ widthMm, ...fields }));
  const { tickets, faults } = printer.getState();
  if (faults.length > 0 || tickets.length !== 1) throw new Error(`${tickets.length} tickets, faults: ${faults}`);
  return tickets[0];
}

/** The coordinates of the pixels of an RGBA image whose luminance is accepted by `isSelected`. */
function listPixels({ width, height, data }, isSelected) {
  const indexes = Array.from({ length: width * height }, (_, index) => index);
  return indexes
    .filter((index) => isSelected(data[index * 4]))
    .map((index) => `${index % width},${Math.floor(index / width)}`);
}

describe("content", () => {
  test("a ticket has the logo, name, header, department, label, count, estimate, time and footer", async () => {
    const ticket = await printTicket({
      brand: { printBitmap: LOGO_BITMAP, ticketHeader: "Welcome", ticketFooter: "Thank you" },
      token: { waitEstimate: { minMinutes: 10, maxMinutes: 15 } },
    });

    expect(ticket.elements[0]).toEqual({ type: "image", alignment: "center", bitmap: LOGO_BITMAP });
    expect(getTextLines(ticket)).toEqual([
      "Test Clinic",
      "Welcome",
      DIVIDER,
      "Billing",
      "B001",
      "5 people ahead of you",
      "Estimated wait: 10-15 min",
      DIVIDER,
      "12 January 2027, 20:42",
      "Thank you",
    ]);
  });

  test("the time is in the company's time zone", async () => {
    expect(getTextLines(await printTicket({ timeZone: "Asia/Kolkata" }))).toContain("13 January 2027, 02:12");
  });

  test("a token without an estimate has no estimate line", async () => {
    expect(getTextLines(await printTicket()).join()).not.toMatch(/wait/);
  });

  test.each([
    [0, "No one ahead of you"],
    [1, "1 person ahead of you"],
  ])("a waitingAheadCount of %i prints as %s", async (waitingAheadCount, expectedLine) => {
    expect(getTextLines(await printTicket({ token: { waitingAheadCount } }))).toContain(expectedLine);
  });

  test("a logo wider than the paper is omitted", async () => {
    const brand = { printBitmap: { ...LOGO_BITMAP, width: 576, height: 64 } };

    expect(getBitmaps(await printTicket({ brand, widthMm: 58 }))).toHaveLength(0);
    expect(getBitmaps(await printTicket({ brand, widthMm: 80 }))).toHaveLength(1);
  });

  test("four empty lines precede the cut, for a printer without a cutter", async () => {
    const { elements } = await printTicket();

    expect(elements.slice(-5).map(({ text }) => text)).toEqual(["12 January 2027, 20:42", "", "", "", ""]);
  });
});

describe("layout", () => {
  test.each([
    ["B001", 58, 6],
    ["ABC1000", 58, 4],
    ["ABC20998", 58, 4],
    ["ABC1000", 80, 6],
  ])("the label %s fits one line of %i mm at scale %i", async (label, widthMm, scale) => {
    const { elements } = await printTicket({ token: { label }, widthMm });

    expect(elements).toContainEqual(expect.objectContaining({ text: label, widthScale: scale, heightScale: scale }));
  });

  test.each([58, 80])("the longest texts wrap between words on %i mm paper", async (widthMm) => {
    const printedText = getTextLines(await printTicket({ ...LONGEST_FIELDS, widthMm })).join(" ");

    for (const text of [...Object.values(LONGEST_FIELDS.brand), LONGEST_FIELDS.token.departmentName]) {
      expect(printedText).toContain(text);
    }
  });

  test("a word of 80 characters wraps without loss", async () => {
    const ticketFooter = "w".repeat(80);

    expect(getTextLines(await printTicket({ brand: { ticketFooter } })).join("")).toContain(ticketFooter);
  });
});

describe("users' text", () => {
  test.each(["Phòng khám Hòa Bình", "عيادة النور", "मुख्य काउंटर"])(
    "field scenario 9: the header %s prints as the strokes that the text engine drew, with no question mark",
    async (ticketHeader) => {
      const request = { text: ticketHeader, isBold: false, fontSizeDots: 24, widthDots: 384 };
      const drawnImage = cropSideMargins(await createFakeTextRasterizer().rasterizeText(request));
      const strokePixels = listPixels(drawnImage, (luminance) => luminance < 128);
      const touchedPixels = listPixels(drawnImage, (luminance) => luminance < 255);

      const ticket = await printTicket({ brand: { ticketHeader } });

      const blackPixels = listPixels(convertBitmapToImage(getBitmaps(ticket)[0]), (luminance) => luminance === 0);
      expect(strokePixels.length).toBeGreaterThan(200);
      expect(blackPixels).toEqual(expect.arrayContaining(strokePixels));
      expect(touchedPixels).toEqual(expect.arrayContaining(blackPixels));
      expect(getTextLines(ticket).join()).not.toContain("?");
    },
  );

  test("typographic punctuation prints as text", async () => {
    const ticket = await printTicket({ brand: { ticketHeader: "We’re “open” 9–5" } });

    expect(getTextLines(ticket)).toContain(`We're "open" 9-5`);
  });

  test("cut, cash drawer and line feed bytes in a header are not executed", async () => {
    const ticket = await printTicket({ brand: { ticketHeader: "One\x1dV\x00two\x1bp\x00\nthree\x7f" } });

    expect(getTextLines(ticket)).toContain("One V two p three");
  });

  test("any text in any field yields one ticket that the strict decoder accepts", async () => {
    const text = fc.oneof(
      fc.string({ unit: "binary-ascii", maxLength: 80, size: "max" }),
      fc.string({ unit: fc.constantFrom(..."aé ?\x1b\x1d\x10\x9b\nعमु"), maxLength: 80 }),
    );

    await fc.assert(
      fc.asyncProperty(
        text,
        text,
        text,
        fc.constantFrom(58, 80),
        async (name, ticketHeader, departmentName, widthMm) => {
          const ticket = await printTicket({ brand: { name, ticketHeader }, token: { departmentName }, widthMm });
          expect(getTextLines(ticket)).toContain("B001");
        },
      ),
      { numRuns: 60, seed: 1 },
    );
  });
});

describe("cost", () => {
  test.each([58, 80])("the longest Latin ticket is at most 500 bytes at %i mm", async (widthMm) => {
    expect((await encodeTestTicket({ ...LONGEST_FIELDS, widthMm })).length).toBeLessThanOrEqual(500);
  });

  test("the longest Latin ticket with the largest logo is at most 6 KB at 58 mm", async () => {
    const brand = { ...LONGEST_FIELDS.brand, printBitmap: LOGO_BITMAP };

    expect((await encodeTestTicket({ ...LONGEST_FIELDS, brand })).length).toBeLessThanOrEqual(6000);
  });

  test("the logo and a non-ASCII header are encoded once for many tickets", async () => {
    const encodeImage = jest.spyOn(ReceiptPrinterEncoder.prototype, "image");
    const rasterizeText = jest.fn(createFakeTextRasterizer().rasterizeText);
    const encodeTicket = createTicketEncoder({ rasterizeText });

    for (const label of ["B001", "B002", "B003"]) {
      const brand = { printBitmap: { ...LOGO_BITMAP }, ticketHeader: "عيادة النور" };
      await encodeTicket(createTicket({ ...createTicketContent({ brand, token: { label } }), widthMm: 58 }), 58);
    }

    expect(rasterizeText).toHaveBeenCalledTimes(1);
    expect(encodeImage).toHaveBeenCalledTimes(2);
    encodeImage.mockRestore();
  });
});
