import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, spacing, tones } from "@/lib/theme";

const TABS: Record<string, { label: string; icon: IconName }> = {
  index: { label: "Ride", icon: "motorbike" },
  rides: { label: "Rides", icon: "compass-outline" },
  trips: { label: "Trips", icon: "history" },
  profile: { label: "Profile", icon: "account-outline" },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab(route: { key: string; name: string }): void {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS[route.name];
        if (!tab) throw new Error(`TABS has no entry for the route "${route.name}"`);
        const isSelected = index === state.index;
        const color = isSelected ? "blueText" : "textMuted";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={tab.icon} size={24} color={colors[color]} />
            </View>
            <Text variant="tab" color={color} maxFontSizeMultiplier={1.4}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.sm, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: "center", gap: spacing.xs, paddingTop: spacing.sm },
  indicator: {
    alignItems: "center",
    justifyContent: "center",
    width: 56,
    height: 30,
    borderRadius: radii.control,
  },
  selectedIndicator: { backgroundColor: tones.blue.background },
});
