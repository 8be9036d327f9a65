import { createCompanySchema } from "../../../domain/schemas/company.js";
import { createCompany } from "./companySettings.js";

export const companyActions = {
  createCompany: { schema: createCompanySchema, run: createCompany },
};
