import { useState } from "react";
import { FlatList } from "react-native";
import { searchOptions } from "../lib/search";
import { styles } from "../styles/PickerSheet.styles";
import { colors } from "../styles/theme";
import EmptyState from "./EmptyState";
import Icon from "./Icon";
import ListRow from "./ListRow";
import SearchField from "./SearchField";
import Sheet from "./Sheet";

function OptionList({ options, value, searchLabel, onSelect }) {
  const [query, setQuery] = useState("");

  function renderOption({ item }) {
    const isSelected = item.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={item.label}
        subtitle={item.description}
        trailing={isSelected && <Icon name="checkmark-circle" size={24} color={colors.accentText} />}
        hasChevron={false}
        isCompact
        onPress={() => onSelect(item.value)}
      />
    );
  }

  return (
    <>
      {searchLabel && <SearchField label={searchLabel} value={query} onChange={setQuery} />}
      <FlatList
        data={searchOptions(options, query)}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        style={searchLabel ? styles.searchableList : styles.list}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="No matches" message="Check the spelling, or try fewer letters." />
        }
      />
    </>
  );
}

/** `options` are `{ value, label, description, keywords }`. A `searchLabel` adds a search field. */
export default function PickerSheet({ isVisible, onClose, title, onChange, ...listProps }) {
  function selectValue(value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} isScrollable={false}>
      <OptionList onSelect={selectValue} {...listProps} />
    </Sheet>
  );
}
