import { useMemo } from "react";
import { DEFAULT_BRANDING } from "../../domain/branding";
import { deriveBrandColors } from "../lib/brandColors";
import { createDocumentSource } from "../lib/sources";
import { useLiveData } from "./useLiveData";
import { usePlan } from "./usePlan";
import { useSession } from "./useSession";

/** The branding to apply: the company's own on Pro, otherwise the defaults. */
export function useBrand() {
  const { company, companyId } = useSession();
  const { isPro } = usePlan();
  const { data: logo } = useLiveData(isPro ? createDocumentSource(`companies/${companyId}/branding/logo`) : null);
  const { primaryColor, accentColor, ticketHeader, ticketFooter } = isPro ? company : DEFAULT_BRANDING;
  const name = company?.name ?? "Callboard";

  return useMemo(
    () => ({
      name,
      logoUrl: logo?.logoUrl ?? null,
      printBitmap: logo?.printBitmap ?? null,
      ticketHeader,
      ticketFooter,
      colors: deriveBrandColors({ primaryColor, accentColor }),
    }),
    [name, logo, ticketHeader, ticketFooter, primaryColor, accentColor],
  );
}
