import { useColorScheme } from "react-native";

import { COLORS, type ThemeColors, type ThemeName } from "@/constants/theme";

export function useThemeName(): ThemeName {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): ThemeColors {
  return COLORS[useThemeName()];
}
