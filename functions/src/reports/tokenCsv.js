import { stringify } from "csv-stringify/sync";
import { moment } from "../../../domain/moment.js";
import { getWaitSec } from "../../../domain/tokenDurations.js";

const COLUMNS = ["label", "department", "status", "issuedAt", "calledAt", "doneAt", "waitSec", "staff"];
const TIME_FORMAT = "YYYY-MM-DDTHH:mm:ssZ";

/** The fields of a token that formatTokenCsv reads. */
export const CSV_TOKEN_FIELDS = ["label", "departmentId", "status", "issuedAt", "calledAt", "doneAt", "staffName"];

/** Formats one page of an export. Only the first page has the header and the byte order mark that Excel needs. */
export function formatTokenCsv(tokens, { departmentNameById, timeZone, isFirstPage }) {
  const formatTime = (timestampMs) => timestampMs && moment.tz(timestampMs, timeZone).format(TIME_FORMAT);
  const records = tokens.map((token) => ({
    label: token.label,
    department: departmentNameById.get(token.departmentId),
    status: token.status,
    issuedAt: formatTime(token.issuedAt),
    calledAt: formatTime(token.calledAt),
    doneAt: formatTime(token.doneAt),
    waitSec: getWaitSec(token),
    staff: token.staffName,
  }));
  return stringify(records, {
    columns: COLUMNS,
    bom: isFirstPage,
    header: isFirstPage,
    escape_formulas: true,
    record_delimiter: "windows",
    // Setting record_delimiter otherwise leaves a lone CR or LF unquoted.
    quote_record_delimiter: true,
  });
}
