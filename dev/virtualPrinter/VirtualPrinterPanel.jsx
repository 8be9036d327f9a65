import { useEffect, useState } from "react";
import { Image, ScrollView, View } from "react-native";
import { useStore } from "zustand";
import ChipGroup from "../../src/components/ChipGroup";
import Icon from "../../src/components/Icon";
import IconButton from "../../src/components/IconButton";
import Notice from "../../src/components/Notice";
import Text from "../../src/components/Text";
import Touchable from "../../src/components/Touchable";
import { colors } from "../../src/styles/theme";
import { drawPaperSvg } from "./paperSvg";
import { styles } from "./VirtualPrinterPanel.styles";

const SWITCH_OPTIONS = [
  { value: "isPoweredOn", label: "Power" },
  { value: "hasPaper", label: "Paper" },
  { value: "isClassicOnly", label: "Classic only" },
  { value: "isBluetoothOn", label: "Phone's Bluetooth" },
  { value: "isPermissionGranted", label: "Permission" },
];

const WIDTH_OPTIONS = [
  { value: 58, label: "58 mm" },
  { value: 80, label: "80 mm" },
];

function PrintedTicket({ ticket }) {
  const { svg, width, height } = drawPaperSvg(ticket);
  const source = { uri: `data:image/svg+xml;base64,${btoa(svg)}` };
  return <Image aria-label="Printed ticket" source={source} style={[styles.ticket, { aspectRatio: width / height }]} />;
}

/** The virtual printer's switches and paper, over the browser preview. The tab on the right edge or Alt+P opens it. */
export default function VirtualPrinterPanel({ printer }) {
  const state = useStore(printer);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const handleKeyDown = ({ altKey, code }) => altKey && code === "KeyP" && setIsOpen((wasOpen) => !wasOpen);
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, []);

  function setSwitches(enabledKeys) {
    printer.setState(Object.fromEntries(SWITCH_OPTIONS.map(({ value }) => [value, enabledKeys.includes(value)])));
  }

  // Under automation the tab would appear in every screenshot.
  if (!isOpen && navigator.webdriver) return null;
  if (!isOpen) {
    return (
      <Touchable aria-label="Open the virtual printer" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="print" size={16} color={colors.white} />
      </Touchable>
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text variant="heading">Virtual printer</Text>
        <IconButton icon="close" label="Close the virtual printer" onPress={() => setIsOpen(false)} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <ChipGroup
          isMultiple
          label="Switches"
          options={SWITCH_OPTIONS}
          value={SWITCH_OPTIONS.map(({ value }) => value).filter((key) => state[key])}
          onChange={setSwitches}
        />
        <ChipGroup
          label="Paper roll"
          options={WIDTH_OPTIONS}
          value={state.widthMm}
          onChange={(widthMm) => printer.setState({ widthMm })}
        />
        {state.faults.length > 0 && <Notice tone="failure" title="Last fault" message={state.faults.at(-1)} />}
        {state.tickets.length === 0 && <Text tone="secondary">Pair it under Printers, then issue a token.</Text>}
        {state.tickets.map((ticket, index) => <PrintedTicket key={index} ticket={ticket} />).reverse()}
      </ScrollView>
    </View>
  );
}
