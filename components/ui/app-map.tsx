import type { ReactElement } from "react";

import { useIsOnline } from "@/hooks/use-is-online";
import { useLanguage } from "@/hooks/use-language";
import { useThemeName } from "@/hooks/use-theme";
import { useServices } from "@/platform/services-context";
import type { MapViewProps } from "@/platform/views";

type AppMapProps = Omit<MapViewProps, "isOnline" | "language" | "themeName">;

/** The platform's map in the app's language and theme. */
export function AppMap(mapProps: AppMapProps): ReactElement {
  const { MapView } = useServices().views;
  return (
    <MapView
      {...mapProps}
      isOnline={useIsOnline()}
      language={useLanguage()}
      themeName={useThemeName()}
    />
  );
}
