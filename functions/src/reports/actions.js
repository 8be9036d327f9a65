import { exportReportSchema, getReportSchema } from "../../../domain/schemas/report.js";
import { exportReport } from "./exportReport.js";
import { getReport } from "./getReport.js";

export const reportActions = {
  getReport: { schema: getReportSchema, run: getReport },
  exportReport: { schema: exportReportSchema, run: exportReport },
};
