import { createTicket } from "../../src/lib/printing/ticket";
import { createTicketEncoder } from "../../src/lib/printing/ticketEncoder";
import { createFakeTextRasterizer } from "./platform/textRasterizer";

const LOGO_SIZE = 192;

/** A print bitmap of the maximum size, in which a lost or reordered chunk changes the content. */
export const LOGO_BITMAP = {
  width: LOGO_SIZE,
  height: LOGO_SIZE,
  data: Buffer.from(Array.from({ length: LOGO_SIZE ** 2 / 8 }, (_, index) => (index * 7) % 251)).toString("base64"),
};

/** The `{ brand, token, timeZone }` of a ticket, with the given fields replaced. */
export function createTicketContent({ brand, token, timeZone = "UTC" } = {}) {
  return {
    brand: { name: "Test Clinic", printBitmap: null, ticketHeader: "", ticketFooter: "", ...brand },
    token: {
      tokenId: "token-1",
      label: "B001",
      departmentName: "Billing",
      issuedAt: Date.parse("2027-01-12T20:42:00Z"),
      waitingAheadCount: 5,
      waitEstimate: null,
      ...token,
    },
    timeZone,
  };
}

export function encodeTestTicket({ widthMm = 58, ...fields } = {}) {
  const encodeTicket = createTicketEncoder(createFakeTextRasterizer());
  return encodeTicket(createTicket({ ...createTicketContent(fields), widthMm }), widthMm);
}

/** The non-empty text lines of a ticket of the virtual printer. */
export function getTextLines({ elements }) {
  return elements.map(({ text }) => text).filter(Boolean);
}

export function getBitmaps({ elements }) {
  return elements.map(({ bitmap }) => bitmap).filter(Boolean);
}

/** The label of each ticket that the virtual printer has cut, in order. */
export function getPrintedLabels(virtualPrinter) {
  const { tickets } = virtualPrinter.getState();
  return tickets.flatMap(getTextLines).filter((line) => /^[A-Z]{1,3}\d{3,}$/.test(line));
}
