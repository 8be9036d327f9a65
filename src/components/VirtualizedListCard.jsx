import { FlatList, View } from "react-native";
import { styles } from "../styles/ListCard.styles";

/** A FlatList that looks like a ListCard. `header`, `footer` and `emptyState` are elements that scroll with it. */
export default function VirtualizedListCard({ data, renderItem, header, footer, emptyState, ...listProps }) {
  function renderRow({ item, index }) {
    return (
      <View style={[styles.sides, index === 0 && styles.top, index === data.length - 1 && styles.bottom]}>
        <View style={index > 0 && styles.divider}>{renderItem({ item, index })}</View>
      </View>
    );
  }

  return (
    <FlatList
      data={data}
      renderItem={renderRow}
      ListHeaderComponent={header || null}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponent={footer || null}
      ListFooterComponentStyle={styles.listFooter}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.listContent}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
