import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useBrand } from "../../hooks/useBrand";
import { usePrinterStore } from "../../hooks/usePrinterStore";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import { useTicketPrinting } from "../../hooks/useTicketPrinting";
import { formatDate, formatTime } from "../../lib/format";
import { PAPER_SIZES } from "../../lib/printing/paper";
import Button from "../Button";
import Card from "../Card";
import ChipGroup from "../ChipGroup";
import ConfirmModal from "../ConfirmModal";
import ListCard from "../ListCard";
import ListRow from "../ListRow";
import Notice from "../Notice";
import Screen from "../Screen";
import Section from "../Section";
import TicketPreview from "./TicketPreview";

const WIDTH_OPTIONS = Object.keys(PAPER_SIZES).map((widthMm) => ({ value: Number(widthMm), label: `${widthMm} mm` }));

function formatLastPrint(lastOkAt, timeZone) {
  if (lastOkAt === null) return "Nothing printed yet";
  return `Last printed ${formatDate(lastOkAt, timeZone)}, ${formatTime(lastOkAt, timeZone)}`;
}

/** The Printers screen while a printer is paired. */
export default function PairedPrinter({ printerConfig: { name, widthMm, lastOkAt } }) {
  const { bluetooth } = useRuntime().platform;
  const { timeZone } = useSession().company;
  const brand = useBrand();
  const { forgetPrinter, setPaperWidth } = usePrinterStore();
  const { printTestTicket } = useTicketPrinting();
  const [isForgetting, setIsForgetting] = useState(false);
  const [testNotice, setTestNotice] = useState(null);

  const widthChange = useAction(setPaperWidth);
  const testPrint = useAction(
    async () => {
      setTestNotice(null);
      await printTestTicket();
      setTestNotice({ tone: "success", title: "Test ticket printed" });
    },
    {
      showError: (message, { reason }) => {
        const action = reason === "BLUETOOTH_DENIED" && {
          actionLabel: "Open Settings",
          onAction: bluetooth.openSettings,
        };
        setTestNotice({ tone: "failure", title: "Print failed", message, ...action });
      },
    },
  );

  const footer = (
    <>
      {testNotice && <Notice icon="print" {...testNotice} />}
      <Button
        variant="accent"
        icon="print"
        label="Print test ticket"
        isLoading={testPrint.isPending}
        onPress={testPrint.run}
      />
    </>
  );

  return (
    <Screen title="Printers" subtitle="For this device" footer={footer}>
      <Section title="Paired printer">
        <ListCard>
          <ListRow icon="print-outline" title={name} subtitle={formatLastPrint(lastOkAt, timeZone)} />
        </ListCard>
      </Section>
      <Card>
        <ChipGroup label="Paper width" options={WIDTH_OPTIONS} value={widthMm} onChange={widthChange.run} />
        <TicketPreview brand={brand} widthMm={widthMm} />
      </Card>
      <Button variant="dangerText" label="Forget this printer" onPress={() => setIsForgetting(true)} />
      <ConfirmModal
        isVisible={isForgetting}
        onClose={() => setIsForgetting(false)}
        title={`Forget ${name}?`}
        message="Tokens issued on this device will only be shown on screen until you pair a printer again."
        confirmLabel="Forget printer"
        onConfirm={forgetPrinter}
      />
    </Screen>
  );
}
