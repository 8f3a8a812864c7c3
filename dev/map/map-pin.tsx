import type { ReactElement } from "react";

import { COLORS, type ThemeColors, type ThemeName } from "@/constants/theme";
import { TORII_PATH, TORII_VIEW_BOX_SIZE } from "@/constants/torii";
import { getMarkerName } from "@/dev/stand-ins/marker-name";
import type { MapMarker } from "@/model/map";

import { MAP_COLORS } from "./map-style";

type MapPinProps = {
  marker: MapMarker;
  themeName: ThemeName;
  isSelected: boolean;
  hasLabel: boolean;
  onPress(): void;
};

const countFormat = new Intl.NumberFormat("en", { notation: "compact" });

function getPinColors(marker: MapMarker, colors: ThemeColors): [fill: string, mark: string] {
  if (marker.status === "visited") return [colors.accent, colors.onAccent];
  if (marker.status === "saved") return [colors.saved, colors.onSaved];
  if (marker.kind === "cluster") return [colors.cluster, colors.onCluster];
  return [colors.raised, colors.textSecondary];
}

export function MapPin(props: MapPinProps): ReactElement {
  const { marker, themeName, isSelected, hasLabel, onPress } = props;
  const colors = COLORS[themeName];
  const [background, color] = getPinColors(marker, colors);
  const halo = `0 0 2px ${MAP_COLORS[themeName].land}`;
  return (
    <button
      className={`map-pin ${marker.kind} ${marker.status}`}
      style={{ background, color, borderColor: colors.raised }}
      aria-label={getMarkerName(marker)}
      aria-pressed={isSelected}
      onClick={onPress}
    >
      {marker.kind === "cluster" ? (
        countFormat.format(marker.shrineCount)
      ) : (
        <svg viewBox={`0 0 ${TORII_VIEW_BOX_SIZE} ${TORII_VIEW_BOX_SIZE}`}>
          <path d={TORII_PATH} fill="currentColor" fillRule="evenodd" />
        </svg>
      )}
      {marker.kind === "shrine" && hasLabel && (
        // The label is CSS content, so that a search for a shrine's name finds only the app's text.
        <span
          className="map-label"
          data-label={marker.label}
          style={{ color: colors.text, textShadow: [halo, halo, halo].join() }}
        />
      )}
    </button>
  );
}
