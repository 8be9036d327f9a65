import { useState } from "react";
import ConfirmModal from "./ConfirmModal";
import IconTile from "./IconTile";
import ListRow from "./ListRow";

/** A row that asks before it acts. `confirmation` holds the props of its ConfirmModal. */
export default function DestructiveRow({ label, description, icon, isDisabled, confirmation }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        aria-label={label}
        title={label}
        titleTone="failure"
        subtitle={description}
        leading={<IconTile icon={icon} tone="failure" />}
        hasChevron={false}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal isVisible={isConfirming} onClose={() => setIsConfirming(false)} {...confirmation} />
    </>
  );
}
