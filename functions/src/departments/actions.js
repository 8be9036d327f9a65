import {
  archiveDepartmentSchema,
  createDepartmentSchema,
  reorderDepartmentsSchema,
  updateDepartmentSchema,
} from "../../../domain/schemas/department.js";
import { archiveDepartment } from "./departmentArchive.js";
import { createDepartment, reorderDepartments, updateDepartment } from "./departmentSettings.js";

export const departmentActions = {
  createDepartment: { schema: createDepartmentSchema, run: createDepartment },
  updateDepartment: { schema: updateDepartmentSchema, run: updateDepartment },
  reorderDepartments: { schema: reorderDepartmentsSchema, run: reorderDepartments },
  archiveDepartment: { schema: archiveDepartmentSchema, run: archiveDepartment },
};
