import { useNavigation } from "@react-navigation/native";
import { useTicketPrinting } from "../../hooks/useTicketPrinting";
import ListRow from "../ListRow";

export default function PrintersRow() {
  const navigation = useNavigation();
  const { printerConfig } = useTicketPrinting();
  const subtitle = printerConfig
    ? `${printerConfig.name} · ${printerConfig.widthMm} mm`
    : "None paired with this device";
  return (
    <ListRow
      icon="print-outline"
      title="Printers"
      subtitle={subtitle}
      onPress={() => navigation.navigate("Printers")}
    />
  );
}
