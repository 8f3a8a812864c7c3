import { NativeTabs } from "expo-router/unstable-native-tabs";
import { renderRouter, screen } from "expo-router/testing-library";
import { Platform, Text } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Tabs as ScreensTabs } from "react-native-screens";

import { COLORS } from "@/constants/theme";
import { Tabs } from "@/platform/native/tabs";

jest.mock("expo-symbols", () => ({
  unstable_getMaterialSymbolSourceAsync: async (name: string) => ({ uri: `material:${name}` }),
}));

const WINDOW_INSETS = { top: 40, right: 0, bottom: 24, left: 0 };
const TABS = [
  { name: "index", label: "地図" },
  { name: "list", label: "一覧" },
] as const;

function InsetsScreen() {
  const { top, bottom } = useSafeAreaInsets();
  return <Text testID="insets">{`${top} ${bottom}`}</Text>;
}

async function renderTabs() {
  renderRouter({
    _layout: () => (
      <SafeAreaInsetsContext value={WINDOW_INSETS}>
        <Tabs tabs={[...TABS]} themeName="dark" />
      </SafeAreaInsetsContext>
    ),
    index: InsetsScreen,
    list: () => null,
  });
  await screen.findByTestId("insets");
  return screen.UNSAFE_getAllByType(ScreensTabs.Screen).map(({ props }) => props);
}

test("titles each native tab with its label", async () => {
  expect((await renderTabs()).map(({ title }) => title)).toEqual(["地図", "一覧"]);
});

test("colours the bar from the theme", async () => {
  await renderTabs();

  expect(screen.UNSAFE_getByType(NativeTabs).props).toMatchObject({
    backgroundColor: COLORS.dark.card,
    tintColor: COLORS.dark.accent,
    indicatorColor: COLORS.dark.accentTint,
  });
});

if (Platform.OS === "ios") {
  test("uses SF Symbols, filled when selected", async () => {
    const [mapTab] = await renderTabs();

    expect(mapTab.ios).toMatchObject({ icon: { name: "map" }, selectedIcon: { name: "map.fill" } });
  });

  test("leaves scroll insets to the screens", async () => {
    const [mapTab] = await renderTabs();

    expect(mapTab.ios.overrideScrollViewContentInsetAdjustmentBehavior).toBe(false);
  });
} else {
  test("uses Material icons", async () => {
    const [mapTab] = await renderTabs();

    expect(mapTab.android.icon.imageSource).toEqual({ uri: "material:map" });
  });

  test("gives a tab no bottom inset, because it ends above the bar", async () => {
    await renderTabs();

    expect(screen.getByTestId("insets")).toHaveTextContent("40 0");
  });
}
