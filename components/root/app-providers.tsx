import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { createQueryClient } from "@/hooks/runtime/query-client";
import { useColors, useThemeName } from "@/hooks/use-theme";
import { i18n } from "@/locales/i18n";
import { useServices } from "@/platform/services-context";

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { dialogs } = useServices();
  const colors = useColors();
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  const [queryClient] = useState(() =>
    createQueryClient(() =>
      dialogs.showDialog({
        title: i18n.t("error.action.title"),
        message: i18n.t("error.action.message"),
        cancelLabel: i18n.t("common.ok"),
        actions: [],
      }),
    ),
  );
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, primary: colors.accent },
  };

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="auto" />
            {children}
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
