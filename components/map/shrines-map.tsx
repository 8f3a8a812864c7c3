import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapProblemBanner } from "@/components/map/map-problem-banner";
import { PinCard } from "@/components/map/pin-card";
import { AppMap } from "@/components/ui/app-map";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useUserLocation } from "@/hooks/location/use-user-location";
import { useShrinesMap } from "@/hooks/map/use-shrines-map";
import type { Coordinates } from "@/model/geo";
import type { ShrineSummary } from "@/model/shrine";

/** Room for the pins and labels at the edge of the camera's bounds. */
const EDGE_INSET = 48;

export type ShrinesMapProps = {
  shrines: ShrineSummary[];
  /** Joined in order by a line. */
  route?: Coordinates[];
};

/** A map of the given shrines, which fills the rest of a screen. */
export function ShrinesMap({ shrines, route }: ShrinesMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { position } = useUserLocation();
  const { mapProps, problem, dismissProblem, selection } = useShrinesMap(shrines, route);
  const { selectedShrineId } = selection;
  const [cardHeight, setCardHeight] = useState(0);
  const bottom = insets.bottom + Math.max(EDGE_INSET, cardHeight + SPACING.sm);

  return (
    <View style={styles.frame}>
      <AppMap
        {...mapProps}
        isInteractive
        selectedMarkerId={selectedShrineId}
        userPosition={position}
        contentInsets={{ top: EDGE_INSET, left: EDGE_INSET, right: EDGE_INSET, bottom }}
        onMarkerPress={selection.pressMarker}
        onMapPress={selection.clearSelection}
      />
      <View style={[styles.overlay, { top: SPACING.md }]}>
        {problem && <MapProblemBanner problem={problem} onDismiss={dismissProblem} />}
      </View>
      <View
        style={[styles.overlay, { bottom: insets.bottom + SPACING.sm }]}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        {selectedShrineId && (
          <PinCard key={selectedShrineId} shrineId={selectedShrineId} userPosition={position} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  overlay: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
