import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../../styles/admin/DashboardShortcuts.styles";
import Card from "../Card";
import Icon from "../Icon";
import Section from "../Section";
import Text from "../Text";

const ICONS_BY_ROUTE_NAME = {
  Departments: "business-outline",
  Staff: "people-outline",
  Displays: "tv-outline",
  Printers: "print-outline",
  Branding: "color-palette-outline",
  Plan: "star-outline",
};

export default function DashboardShortcuts() {
  const navigation = useNavigation();
  return (
    <Section title="Shortcuts">
      <View style={styles.grid}>
        {Object.entries(ICONS_BY_ROUTE_NAME).map(([routeName, icon]) => (
          <Card
            key={routeName}
            role="link"
            aria-label={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={styles.shortcut}
          >
            <Icon name={icon} size={22} />
            <Text variant="badge" isCentered>
              {routeName}
            </Text>
          </Card>
        ))}
      </View>
    </Section>
  );
}
