import { View } from "react-native";
import { styles } from "../styles/BadgeRow.styles";
import Badge from "./Badge";

/** Badges under a ListRow's subtitle. `badges` are Badge props; falsy entries are skipped. */
export default function BadgeRow({ badges }) {
  const visibleBadges = badges.filter(Boolean);
  if (visibleBadges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {visibleBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
