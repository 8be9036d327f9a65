import { getLongestWaitMs, summarizeDay } from "../../domain/daySummary.js";

const createToken = (departmentId, status, calledAt) => ({ departmentId, status, issuedAt: 0, calledAt });

test("summarizeDay counts done tokens by department", () => {
  const tokens = [createToken("a", "done", 1), createToken("a", "serving", 1), createToken("b", "done", 1)];

  expect(summarizeDay(tokens)).toMatchObject({ servedCount: 2, servedCountByDepartmentId: { a: 1, b: 1 } });
});

test("averageWaitSec includes no-shows and excludes waiting tokens", () => {
  const tokens = [
    createToken("a", "done", 60_000),
    createToken("a", "no_show", 120_000),
    createToken("a", "waiting", null),
  ];

  expect(summarizeDay(tokens).averageWaitSec).toBe(90);
});

test("averageWaitSec is null before the first call", () => {
  expect(summarizeDay([createToken("a", "waiting", null)]).averageWaitSec).toBeNull();
});

test("getLongestWaitMs uses the earliest token even when a priority token is first", () => {
  expect(getLongestWaitMs([{ issuedAt: 9000 }, { issuedAt: 2000 }], 10_000)).toBe(8000);
});
