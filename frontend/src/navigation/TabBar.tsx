import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { type ReactElement, useContext } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTheme } from "@/theme/ThemeProvider";
import { type TabRoutes } from "./routes";

// iOS has no trait for a tab, and would announce no role at all.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TABS: readonly {
  name: keyof TabRoutes;
  icon: IconName;
  activeIcon: IconName;
}[] = [
  { name: "Battles", icon: "barbell-outline", activeIcon: "barbell" },
  { name: "Progress", icon: "stats-chart-outline", activeIcon: "stats-chart" },
  { name: "Profile", icon: "person-outline", activeIcon: "person" },
];

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { ground, border } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      role="tablist"
      style={[
        styles.bar,
        ground.page,
        border.separator,
        { paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, icon, activeIcon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const tone = isActive ? "text" : "muted";
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? activeIcon : icon} size={22} tone={tone} />
            <Text variant="fieldLabel" tone={tone}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
});
