import { DomainError } from "../../../domain/DomainError";

function runFileOperation(operation) {
  try {
    return operation();
  } catch (error) {
    throw new DomainError("EXPORT_FILE_FAILED", error.message);
  }
}

/**
 * Writes the export of `filter` (`{ startDate, endDate, departmentId }`) to a file, page by page, and shares it.
 * `onProgress` receives the number of rows written. A failure or an abort of `signal` deletes the partial file.
 */
export async function shareReportCsv({ api, fileSharing, filter, signal, onProgress }) {
  const fileName = `callboard-${filter.startDate}-to-${filter.endDate}.csv`;
  const file = runFileOperation(() => fileSharing.createFile({ fileName, mimeType: "text/csv" }));
  // Deleted at the abort itself: by the time the pending page arrives, a new export may own the same path.
  signal.addEventListener("abort", file.deleteFile);

  try {
    let rowCount = 0;
    let cursor;
    do {
      const page = await api.report.exportReport({ ...filter, cursor });
      if (signal.aborted) return;
      runFileOperation(() => file.appendText(page.csv));
      rowCount += page.rowCount;
      onProgress(rowCount);
      cursor = page.nextCursor;
    } while (cursor);
  } catch (error) {
    if (signal.aborted) return;
    file.deleteFile();
    throw error;
  } finally {
    signal.removeEventListener("abort", file.deleteFile);
  }

  await file.shareFile().catch((error) => {
    throw new DomainError("EXPORT_SHARE_FAILED", error.message);
  });
}
