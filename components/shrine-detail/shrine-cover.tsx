import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PhotoImage } from "@/components/photo/photo-image";
import { ShrineMap } from "@/components/shrine-detail/shrine-map";
import { StatusBarScrim } from "@/components/ui/status-bar-scrim";
import type { ShrineSummary } from "@/model/shrine";
import type { Photo } from "@/model/visit";

const WINDOW_HEIGHT_FRACTION = 0.24;

/** The cover's height below the status bar. */
export function useCoverHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
}

type ShrineCoverProps = { shrine: ShrineSummary; photo: Photo | undefined };

/** The user's own photo of the shrine, or its map when there is none. */
export function ShrineCover({ shrine, photo }: ShrineCoverProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const height = top + useCoverHeight();
  if (!photo) return <ShrineMap shrine={shrine} height={height} topInset={top} />;
  return (
    <View>
      <PhotoImage photo={photo} resolution="full" style={{ height }} />
      <StatusBarScrim />
    </View>
  );
}
