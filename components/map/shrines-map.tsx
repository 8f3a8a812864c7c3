import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapProblemBanner } from "@/components/map/map-problem-banner";
import { PinCard } from "@/components/map/pin-card";
import { AppMap } from "@/components/ui/app-map";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useUserLocation } from "@/hooks/location/use-user-location";
import { useMapProblem } from "@/hooks/map/use-map-problem";
import { useLanguage } from "@/hooks/use-language";
import { calculateEnclosingBounds } from "@/model/geo";
import { createShrineMarker } from "@/model/map";
import type { ShrineSummary } from "@/model/shrine";
import { selectShrineTitle } from "@/model/shrine-labels";

const MIN_MARGIN_METRES = 500;

/** Room for the pins and labels at the edge of the camera's bounds. */
const EDGE_INSET = 48;

/** A map of the given shrines, which fills the rest of a screen. */
export function ShrinesMap({ shrines }: { shrines: ShrineSummary[] }): ReactElement {
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { position } = useUserLocation();
  const { problem, setLoadState } = useMapProblem();
  const [camera] = useState({ bounds: calculateEnclosingBounds(shrines, MIN_MARGIN_METRES) });
  const [selectedId, setSelectedId] = useState<string>();
  const bottom = insets.bottom + EDGE_INSET;

  return (
    <View style={styles.frame}>
      <AppMap
        isInteractive
        camera={camera}
        markers={shrines.map((shrine) =>
          createShrineMarker(shrine, selectShrineTitle(shrine, language)),
        )}
        selectedMarkerId={selectedId}
        userPosition={position}
        contentInsets={{ top: EDGE_INSET, left: EDGE_INSET, right: EDGE_INSET, bottom }}
        onMarkerPress={(marker) => setSelectedId(marker.id)}
        onMapPress={() => setSelectedId(undefined)}
        onLoadStateChange={setLoadState}
      />
      <View style={[styles.overlay, { top: SPACING.md }]}>
        {problem && <MapProblemBanner problem={problem} />}
      </View>
      <View style={[styles.overlay, { bottom: insets.bottom + SPACING.sm }]}>
        {selectedId && <PinCard key={selectedId} shrineId={selectedId} userPosition={position} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  overlay: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
