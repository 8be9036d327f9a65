import { createContext, use } from "react";

export const PrinterStoreContext = createContext(null);

/** See createPrinterStore. */
export function usePrinterStore() {
  return use(PrinterStoreContext);
}
