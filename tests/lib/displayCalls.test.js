import { findNewCalls, formatSpokenCall, RECENT_CALL_COUNT } from "../../src/lib/display/calls";

/** A snapshot of the calls in `calledAtById`, as the display's query orders and limits them. */
function createSnapshot(calledAtById, fields = {}) {
  const calls = Object.entries(calledAtById)
    .map(([id, lastCalledAt]) => ({ id, departmentId: "billing", lastCalledAt }))
    .sort((a, b) => b.lastCalledAt - a.lastCalledAt)
    .slice(0, RECENT_CALL_COUNT);
  return { calls, departmentIds: ["billing"], displayUpdatedAt: 0, ...fields };
}

const findNewIds = (previous, current) => findNewCalls(previous, current).map(({ id }) => id);

const SEVEN_CALLS = { a: 10, b: 20, c: 30, d: 40, e: 50, f: 60, g: 70 };

describe("findNewCalls", () => {
  test("returns the first call of an empty list", () => {
    expect(findNewIds(createSnapshot({}), createSnapshot({ a: 10 }))).toEqual(["a"]);
  });

  test("returns several calls of one snapshot oldest first", () => {
    expect(findNewIds(createSnapshot({ a: 10 }), createSnapshot({ a: 10, b: 20, c: 30 }))).toEqual(["b", "c"]);
  });

  test("returns a recall", () => {
    expect(findNewIds(createSnapshot({ a: 10, b: 20 }), createSnapshot({ a: 30, b: 20 }))).toEqual(["a"]);
  });

  test("returns nothing if no lastCalledAt changed", () => {
    expect(findNewIds(createSnapshot(SEVEN_CALLS), createSnapshot(SEVEN_CALLS))).toEqual([]);
  });

  test("returns a call that committed after one with a later timestamp", () => {
    expect(findNewIds(createSnapshot(SEVEN_CALLS), createSnapshot({ ...SEVEN_CALLS, h: 69 }))).toEqual(["h"]);
  });

  test("does not return an older call that a transfer lets back into the list", () => {
    const remainingCalls = { a: 10, b: 20, c: 30, d: 40, e: 50, f: 60 };

    expect(findNewIds(createSnapshot(SEVEN_CALLS), createSnapshot(remainingCalls))).toEqual([]);
  });

  test("returns only those calls of an added department that were made after it was added", () => {
    const current = createSnapshot({ a: 20, b: 30 }, { departmentIds: ["lab", "billing"], displayUpdatedAt: 25 });

    expect(findNewIds(createSnapshot({}, { departmentIds: ["lab"] }), current)).toEqual(["b"]);
  });
});

test.each([
  ["B051", "B, zero five one, Counter 1"],
  ["ABC1000", "A B C, one zero zero zero, Counter 1"],
])("formatSpokenCall spells %s", (label, expectedText) => {
  expect(formatSpokenCall({ label, counterName: "Counter 1" })).toBe(expectedText);
});
