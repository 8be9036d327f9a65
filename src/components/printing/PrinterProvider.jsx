import { useEffect, useState } from "react";
import { PrinterStoreContext } from "../../hooks/usePrinterStore";
import { useRuntime } from "../../hooks/useRuntime";
import { createPrinterStore } from "../../stores/printerStore";

export default function PrinterProvider({ children }) {
  const runtime = useRuntime();
  const [printerStore] = useState(() => createPrinterStore(runtime));
  const { Surface } = runtime.platform.textRasterizer;

  useEffect(() => {
    printerStore.loadConfig();
    return () => void printerStore.releasePrinter();
  }, [printerStore]);

  return (
    <PrinterStoreContext value={printerStore}>
      <Surface />
      {children}
    </PrinterStoreContext>
  );
}
