import type { ReactElement } from "react";

import { useLanguage } from "@/hooks/use-language";
import { useThemeName } from "@/hooks/use-theme";
import { useServices } from "@/platform/services-context";
import type { MapViewProps } from "@/platform/views";

/** The platform's map in the app's language and theme. */
export function AppMap(mapProps: Omit<MapViewProps, "language" | "themeName">): ReactElement {
  const { MapView } = useServices().views;
  return <MapView {...mapProps} language={useLanguage()} themeName={useThemeName()} />;
}
