import { z } from "zod";
import { idSchema, memberActionSchema } from "./fields.js";

const DATE_MESSAGE = "That date does not exist. Choose one from the calendar.";

// The lower bound keeps the previous period within four-digit years, where dates compare as strings.
const dateSchema = z.iso.date(DATE_MESSAGE).refine((date) => date >= "1970-01-01", DATE_MESSAGE);

export const getReportSchema = memberActionSchema.extend({
  startDate: dateSchema,
  endDate: dateSchema,
  departmentId: idSchema.nullish(),
});

export const exportReportSchema = getReportSchema.extend({ cursor: idSchema.nullish() });
