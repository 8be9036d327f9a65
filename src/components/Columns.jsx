import { View } from "react-native";
import { useIsWideLayout } from "../hooks/useIsWideLayout";
import { styles } from "../styles/Columns.styles";

/** Two columns of equal width in the wide layout; otherwise `left` above `right`. */
export default function Columns({ left, right }) {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}
