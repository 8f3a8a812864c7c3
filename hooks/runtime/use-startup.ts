import { ZenOldMincho_600SemiBold } from "@expo-google-fonts/zen-old-mincho/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { MINCHO_FONT_FAMILY } from "@/constants/theme";
import { startBackgroundWork } from "@/hooks/runtime/background-work";
import { getRuntime, type Runtime } from "@/hooks/runtime/create-runtime";
import { useLanguagePreference } from "@/hooks/use-language-preference";
import { i18n } from "@/locales/i18n";
import { resolveLanguage } from "@/model/language";
import { useServices } from "@/platform/services-context";

type Startup =
  | { status: "loading" }
  | { status: "failed"; retry(): void }
  | { status: "ready"; runtime: Runtime };

/** Keeps i18next on the language of the setting and the device. Returns true once it is known. */
function useLanguageSetup(): boolean {
  const { preference, isLoading } = useLanguagePreference();
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(preference, deviceLanguageCodes);
  useEffect(() => void i18n.changeLanguage(language), [language]);
  return !isLoading;
}

export function useStartup(): Startup {
  const services = useServices();
  const queryClient = useQueryClient();
  const isLanguageReady = useLanguageSetup();
  const [areFontsLoaded, fontError] = useFonts({
    [MINCHO_FONT_FAMILY]: ZenOldMincho_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  const {
    data: runtime,
    isError,
    refetch,
  } = useQuery({ queryKey: ["runtime"], queryFn: () => getRuntime(services) });

  useEffect(() => runtime && startBackgroundWork(runtime, queryClient), [runtime, queryClient]);

  const isReady = runtime && isLanguageReady && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (isError) return { status: "failed", retry: () => void refetch() };
  return isReady ? { status: "ready", runtime } : { status: "loading" };
}
