import { View } from "react-native";
import { styles } from "../styles/TabBar.styles";
import { colors } from "../styles/theme";
import BrandMark from "./BrandMark";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

function Tab({ name, icon, isSelected, isSidebar, onPress }) {
  const sidebarColor = isSelected ? colors.ink : colors.borderStrong;
  const bottomBarColor = isSelected ? colors.accentText : colors.textMuted;
  const color = isSidebar ? sidebarColor : bottomBarColor;
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={isSidebar ? [styles.sidebarTab, isSelected && styles.selectedSidebarTab] : styles.bottomTab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text
        variant={isSidebar ? "subheading" : "badge"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={[styles.label, { color }]}
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** The `tabBar` of the member's tab navigator: a bottom bar, or a sidebar on wide screens. */
export default function TabBar({ state, descriptors, navigation, insets, isSidebar }) {
  const insetStyle = isSidebar
    ? { paddingTop: insets.top, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[isSidebar ? styles.sidebar : styles.bottomBar, insetStyle]}>
      {isSidebar && (
        <View style={styles.brand}>
          <BrandMark size={32} />
          <Text variant="heading" tone="inverse" maxFontSizeMultiplier={1}>
            Callboard
          </Text>
        </View>
      )}
      <View role="tablist" style={isSidebar ? styles.sidebarTabs : styles.bottomTabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name}
            icon={descriptors[key].options.icon}
            isSelected={index === state.index}
            isSidebar={isSidebar}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}
