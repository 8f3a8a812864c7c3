import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PHOTO_GRID_GAP } from "@/hooks/photo/use-photo-grid";

/** Lays out tiles of the size that `usePhotoGrid` gives. */
export function PhotoGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: PHOTO_GRID_GAP },
});
