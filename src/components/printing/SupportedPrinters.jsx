import ListCard from "../ListCard";
import ListRow from "../ListRow";
import Section from "../Section";

export default function SupportedPrinters() {
  return (
    <Section title="Which printers work">
      <ListCard>
        <ListRow
          icon="receipt-outline"
          title="58 or 80 mm receipt printers"
          subtitle="The box or manual says “ESC/POS”. Sticker and photo printers don't work."
        />
        <ListRow
          icon="bluetooth-outline"
          title="With Bluetooth Low Energy"
          subtitle="Look for “BLE” or “Bluetooth 4.0” and up. Printers with only Bluetooth Classic never appear here."
        />
        <ListRow
          icon="phone-portrait-outline"
          title="One device at a time"
          subtitle="A printer stays hidden while another phone or app is connected to it."
        />
      </ListCard>
    </Section>
  );
}
