import fc from "fast-check";
import { getCellTexts, paginateQueues } from "../../src/lib/display/waitingPages";

const METRICS = { pageHeight: 800, cardBaseHeight: 100, cardGap: 20, rowHeight: 80, columnCount: 3 };

function paginateLengths(queueLengths) {
  const queues = queueLengths.map((length, id) => ({ id, labels: Array(length).fill("B001") }));
  return paginateQueues(queues, METRICS);
}

describe("paginateQueues", () => {
  test("splits five departments into pages of three and two", () => {
    expect(paginateLengths([1, 1, 1, 1, 1]).map((page) => page.length)).toEqual([3, 2]);
  });

  test("gives a long queue the rows that a short one does not need", () => {
    expect(paginateLengths([100, 2, 0])[0].map(({ rowCount }) => rowCount)).toEqual([4, 1, 0]);
  });

  test("lists every department once and in order, with a row if anyone waits, on pages that fit", () => {
    const property = fc.property(fc.array(fc.nat(40), { maxLength: 30, size: "max" }), (queueLengths) => {
      const pages = paginateLengths(queueLengths);

      expect(pages.flat().map(({ id }) => id)).toEqual([...queueLengths.keys()]);
      expect(pages.flat().map(({ rowCount }) => rowCount > 0)).toEqual(queueLengths.map((length) => length > 0));
      for (const page of pages) {
        const cardHeights = page.map(({ rowCount }) => METRICS.cardBaseHeight + rowCount * METRICS.rowHeight);
        const usedHeight = cardHeights.reduce((sum, height) => sum + METRICS.cardGap + height);
        expect(usedHeight).toBeLessThanOrEqual(METRICS.pageHeight);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("getCellTexts", () => {
  test("returns every label if they fit exactly", () => {
    expect(getCellTexts(["B001", "B002", "B003"], 3)).toEqual(["B001", "B002", "B003"]);
  });

  test("counts the hidden labels in the last cell", () => {
    expect(getCellTexts(["B001", "B002", "B003", "B004"], 3)).toEqual(["B001", "B002", "+2"]);
  });
});
