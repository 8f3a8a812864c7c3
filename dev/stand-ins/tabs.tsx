import { Tabs as JsTabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { TabName, TabsProps } from "@/platform/views";

const BAR_HEIGHT = 64;

const TAB_ICONS: Record<TabName, IconName> = {
  index: "map",
  list: "format-list-bulleted",
  progress: "chart-donut",
  visits: "book-open-variant",
  settings: "cog",
};

type TabBarProps = BottomTabBarProps & Pick<TabsProps, "tabs"> & { bottom: number };

function TabBar({ tabs, bottom, state, navigation }: TabBarProps): ReactElement {
  const colors = useColors();
  const surface = { backgroundColor: colors.card, boxShadow: `0 4px 18px ${colors.shadow}` };
  return (
    <View testID="tab-bar" role="tablist" style={[styles.bar, surface, { bottom }]}>
      {tabs.map(({ name, label }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? "accent" : "textSecondary";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && { backgroundColor: colors.accentTint }]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={TAB_ICONS[name]} size={24} color={color} />
            <AppText allowFontScaling={false} color={color} numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function Tabs({ tabs }: TabsProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The bar floats slightly into the home indicator's area, as the iOS bar does.
  const bottom = Math.max(insets.bottom - 10, SPACING.sm);
  const coveredInsets = { ...insets, bottom: bottom + BAR_HEIGHT };
  return (
    <SafeAreaInsetsContext value={coveredInsets}>
      <JsTabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} bottom={bottom} />}
      >
        {tabs.map(({ name }) => (
          <JsTabs.Screen key={name} name={name} />
        ))}
      </JsTabs>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    height: BAR_HEIGHT,
    flexDirection: "row",
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  label: { fontSize: 11, lineHeight: 16, fontWeight: "600" },
});
