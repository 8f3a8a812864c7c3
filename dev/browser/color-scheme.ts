import { Appearance, type NativeEventSubscription } from "react-native";

const darkSchemeQuery = matchMedia("(prefers-color-scheme: dark)");

/**
 * Chromium drops a query's change event if the query is read first, and React Native for Web reads
 * its own on every render. Listeners therefore use a query that nothing reads.
 */
Appearance.addChangeListener = (listener): NativeEventSubscription => {
  function reportChange({ matches }: MediaQueryListEvent): void {
    listener({ colorScheme: matches ? "dark" : "light" });
  }
  darkSchemeQuery.addEventListener("change", reportChange);
  return { remove: () => darkSchemeQuery.removeEventListener("change", reportChange) };
};
