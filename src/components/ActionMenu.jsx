import { View } from "react-native";
import IconTile from "./IconTile";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** `actions` are `{ label, icon, onPress, description, isDestructive, isDisabled }`. Falsy entries are skipped. */
export default function ActionMenu({ isVisible, onClose, title, actions }) {
  function renderAction({ label, icon, description, isDestructive, isDisabled, onPress }) {
    const tone = isDestructive ? "failure" : undefined;
    return (
      <ListRow
        key={label}
        aria-label={label}
        title={label}
        titleTone={tone}
        subtitle={description}
        leading={<IconTile icon={icon} tone={tone} />}
        hasChevron={false}
        isCompact
        isDisabled={isDisabled}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    );
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <View>{actions.filter(Boolean).map(renderAction)}</View>
    </Sheet>
  );
}
