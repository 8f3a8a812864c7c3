import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LocationBanner } from "@/components/map/location-banner";
import { SPACING } from "@/constants/theme";
import { useUserLocation } from "@/hooks/location/use-user-location";

/** Offers the distance order above a list that has no position yet, unless the user refused it. */
export function LocationOffer({ isSearching }: { isSearching: boolean }): ReactElement | null {
  const location = useUserLocation();
  const [isDismissed, setIsDismissed] = useState(false);
  const canRequest = location.status === "undetermined" || location.status === "unavailable";
  if (isSearching || isDismissed || !canRequest) return null;
  return (
    <View style={styles.margin}>
      <LocationBanner
        location={location}
        onRequest={() => location.requestLocation()}
        onDismiss={() => setIsDismissed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { paddingBottom: SPACING.md } });
