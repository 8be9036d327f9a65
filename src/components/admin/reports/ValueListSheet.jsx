import { FlatList, View } from "react-native";
import { styles } from "../../../styles/admin/reports/ValueListSheet.styles";
import Sheet from "../../Sheet";
import Text from "../../Text";

function renderPoint({ item: { label, valueText } }) {
  return (
    <View accessible style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Text variant="label">{valueText}</Text>
    </View>
  );
}

/** The text alternative of a chart. */
export default function ValueListSheet({ points, ...sheetProps }) {
  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <FlatList data={points} renderItem={renderPoint} initialNumToRender={24} style={styles.list} />
    </Sheet>
  );
}
