import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "@/constants/theme";
import type { TabsProps } from "@/platform/views";

const TAB_ICONS = {
  index: { sf: { default: "map", selected: "map.fill" }, md: "map" },
  list: { sf: "list.bullet", md: "format_list_bulleted" },
  progress: { sf: { default: "chart.pie", selected: "chart.pie.fill" }, md: "donut_large" },
  visits: { sf: { default: "book", selected: "book.fill" }, md: "menu_book" },
  settings: { sf: { default: "gearshape", selected: "gearshape.fill" }, md: "settings" },
} as const;

/**
 * On iOS a tab extends under the bar and has a safe area provider that includes the bar; screens
 * pad by it, so the automatic scroll insets are off. On Android the automatic inset ends the tab
 * above the bar, so nothing covers its bottom edge and the window's inset must not apply again.
 */
export function Tabs({ tabs, themeName }: TabsProps): ReactElement {
  const colors = COLORS[themeName];
  const windowInsets = useSafeAreaInsets();
  const isIos = Platform.OS === "ios";

  return (
    <SafeAreaInsetsContext value={isIos ? windowInsets : { ...windowInsets, bottom: 0 }}>
      <NativeTabs
        backgroundColor={colors.card}
        tintColor={colors.accent}
        iconColor={{ default: colors.textSecondary, selected: colors.accent }}
        labelStyle={{
          default: { color: colors.textSecondary },
          selected: { color: colors.accent },
        }}
        indicatorColor={colors.accentTint}
        rippleColor={colors.accentTint}
        labelVisibilityMode="labeled"
        minimizeBehavior="never"
      >
        {tabs.map(({ name, label }) => (
          <NativeTabs.Trigger
            key={name}
            name={name}
            contentStyle={{ backgroundColor: colors.background }}
            disableAutomaticContentInsets={isIos}
            disableTransparentOnScrollEdge
          >
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon {...TAB_ICONS[name]} />
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
