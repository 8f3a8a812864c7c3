import { useEffect, useState } from "react";

import { COLORS, type ThemeName } from "@/constants/theme";

// Classic styles, because `localizeLabels` has no effect on Mapbox Standard.
const STYLE_URLS: Record<ThemeName, string> = {
  light: "mapbox://styles/mapbox/streets-v12",
  dark: "mapbox://styles/mapbox/dark-v11",
};

/** Android reports no load error, so offline a style that takes this long counts as not cached. */
const OFFLINE_TIMEOUT_MS = 3000;

type MapStyle = {
  styleProps: { styleURL: string } | { styleJSON: string };
  isBlank: boolean;
  /** True from a failure to load a theme's style until one has loaded. */
  hasFailed: boolean;
  recordStyleLoad(): void;
  recordLoadError(): void;
};

/** The glyphs are those of the other styles, so labels draw if either is cached. */
function createBlankStyle(themeName: ThemeName): string {
  return JSON.stringify({
    version: 8,
    glyphs: "mapbox://fonts/mapbox/{fontstack}/{range}.pbf",
    sources: {},
    layers: [
      {
        id: "background",
        type: "background",
        paint: { "background-color": COLORS[themeName].background },
      },
    ],
  });
}

/** Mapbox draws no pins without a style. Offline, a blank one replaces one that is not cached. */
export function useMapStyle(themeName: ThemeName, isOnline: boolean): MapStyle {
  const [lastLoad, setLastLoad] = useState<{ themeName: ThemeName; isSuccess: boolean }>();
  const hasOutcome = lastLoad?.themeName === themeName;
  const hasFailed = lastLoad?.isSuccess === false;
  const isBlank = hasOutcome && hasFailed && !isOnline;

  useEffect(() => {
    if (isOnline || hasOutcome) return;
    const timer = setTimeout(
      () => setLastLoad({ themeName, isSuccess: false }),
      OFFLINE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isOnline, hasOutcome, themeName]);

  return {
    styleProps: isBlank
      ? { styleJSON: createBlankStyle(themeName) }
      : { styleURL: STYLE_URLS[themeName] },
    isBlank,
    hasFailed,
    recordStyleLoad() {
      if (!isBlank) setLastLoad({ themeName, isSuccess: true });
    },
    recordLoadError() {
      // An error after the style has loaded is a tile's.
      if (!hasOutcome) setLastLoad({ themeName, isSuccess: false });
    },
  };
}
