import { z } from "zod";
import { createIntegerSchema, createTextSchema, idListSchema, idSchema, memberActionSchema } from "./fields.js";

export const DEFAULT_PRIORITY_OFFSET_MINUTES = 15;

const PREFIX_MESSAGE = "Use 1 to 3 letters, A to Z.";

const prefixSchema = z
  .string(PREFIX_MESSAGE)
  .trim()
  .regex(/^[A-Za-z]{1,3}$/, PREFIX_MESSAGE)
  .toUpperCase();

const counterNameSchema = createTextSchema({ label: "a counter name", maxLength: 20 });

const settingsShape = {
  name: createTextSchema({ label: "a department name", maxLength: 40 }),
  prefix: prefixSchema,
  startNumber: createIntegerSchema({ minimum: 1, maximum: 999 }),
  active: z.boolean(),
  isPriorityEnabled: z.boolean(),
  priorityOffsetMinutes: createIntegerSchema({ minimum: 1, maximum: 240 }),
  // An empty text field means that the department has no target.
  targetWaitMinutes: z.preprocess(
    (value) => (typeof value === "string" && value.trim() === "" ? null : value),
    createIntegerSchema({ minimum: 1, maximum: 480 }).nullable(),
  ),
};

/** Adds an issue at `getPath(index)` for each name that an earlier one equals, ignoring case. */
function addDuplicateNameIssues(names, context, getPath) {
  const seenNames = new Set();
  names.forEach((name, index) => {
    if (seenNames.has(name.toLowerCase())) {
      context.addIssue({ code: "custom", path: getPath(index), message: "Another counter has this name." });
    }
    seenNames.add(name.toLowerCase());
  });
}

function hasUniqueCounterIds(counters) {
  const counterIds = counters.map(({ counterId }) => counterId).filter(Boolean);
  return new Set(counterIds).size === counterIds.length;
}

export const createDepartmentSchema = memberActionSchema.extend({
  ...settingsShape,
  isPriorityEnabled: settingsShape.isPriorityEnabled.default(false),
  priorityOffsetMinutes: settingsShape.priorityOffsetMinutes.default(DEFAULT_PRIORITY_OFFSET_MINUTES),
  targetWaitMinutes: settingsShape.targetWaitMinutes.default(null),
  counterNames: z
    .array(counterNameSchema)
    .superRefine((names, context) => addDuplicateNameIssues(names, context, (index) => [index])),
});

/** `counters` is the whole list, in order: an entry without `counterId` is created, and an omitted one is deleted. */
export const updateDepartmentSchema = memberActionSchema.extend({
  departmentId: idSchema,
  ...settingsShape,
  counters: z
    .array(z.object({ counterId: idSchema.nullish(), name: counterNameSchema }))
    .refine(hasUniqueCounterIds, "A counter is listed twice.")
    .superRefine((counters, context) => {
      const names = counters.map(({ name }) => name);
      addDuplicateNameIssues(names, context, (index) => [index, "name"]);
    }),
});

export const reorderDepartmentsSchema = memberActionSchema.extend({ departmentIds: idListSchema });

export const archiveDepartmentSchema = memberActionSchema.extend({ departmentId: idSchema });
