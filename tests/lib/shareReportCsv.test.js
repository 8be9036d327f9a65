import { DomainError } from "../../domain/DomainError";
import { shareReportCsv } from "../../src/lib/reports/shareReportCsv";
import { createFakeFileSharing } from "../support/platform/fileSharing";

const FILTER = { startDate: "2027-01-06", endDate: "2027-01-12", departmentId: "billing" };
const FIRST_PAGE = { csv: "label\r\nB001\r\nB002\r\n", rowCount: 2, nextCursor: "second" };
const LAST_PAGE = { csv: "B003\r\n", rowCount: 1, nextCursor: null };

function startExport({ readLastPage = async () => LAST_PAGE, fileSharing = createFakeFileSharing() } = {}) {
  const controller = new AbortController();
  const exportReport = jest.fn(async ({ cursor }) => (cursor ? readLastPage(controller) : FIRST_PAGE));
  const onProgress = jest.fn();
  const api = { report: { exportReport } };
  const result = shareReportCsv({ api, fileSharing, filter: FILTER, signal: controller.signal, onProgress });
  return { result, fileSharing, exportReport, onProgress };
}

function expectNoFile({ sharedFiles, storedFiles }) {
  expect({ sharedFiles, storedFiles }).toEqual({ sharedFiles: [], storedFiles: new Set() });
}

test("shares the pages as one file, and reports the rows written after each", async () => {
  const { result, fileSharing, exportReport, onProgress } = startExport();
  await result;

  expect(exportReport).toHaveBeenLastCalledWith({ ...FILTER, cursor: "second" });
  expect(onProgress.mock.calls).toEqual([[2], [3]]);
  expect(fileSharing.sharedFiles).toEqual([
    { fileName: "callboard-2027-01-06-to-2027-01-12.csv", mimeType: "text/csv", text: FIRST_PAGE.csv + LAST_PAGE.csv },
  ]);
});

test("a failed page leaves no partial file", async () => {
  const { result, fileSharing } = startExport({ readLastPage: () => Promise.reject(new DomainError("NETWORK")) });

  await expect(result).rejects.toMatchObject({ reason: "NETWORK" });
  expectNoFile(fileSharing);
});

test("full storage leaves no partial file", async () => {
  const { result, fileSharing } = startExport({
    fileSharing: createFakeFileSharing({ capacity: FIRST_PAGE.csv.length }),
  });

  await expect(result).rejects.toMatchObject({ reason: "EXPORT_FILE_FAILED" });
  expectNoFile(fileSharing);
});

test.each([
  ["arrives", () => LAST_PAGE],
  ["fails", () => Promise.reject(new DomainError("NETWORK"))],
])("a cancelled export leaves no partial file when the pending page %s", async (_, settlePage) => {
  const readLastPage = (controller) => {
    controller.abort();
    return settlePage();
  };
  const { result, fileSharing } = startExport({ readLastPage });

  await expect(result).resolves.toBeUndefined();
  expectNoFile(fileSharing);
});

test("a failure of the share sheet has its own reason", async () => {
  const { result } = startExport({ fileSharing: createFakeFileSharing({ shareError: new Error("no activity") }) });

  await expect(result).rejects.toMatchObject({ reason: "EXPORT_SHARE_FAILED" });
});
