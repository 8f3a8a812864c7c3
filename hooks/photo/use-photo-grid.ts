import { useWindowDimensions } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/constants/theme";

export const PHOTO_GRID_GAP = SPACING.sm;

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 160;

type PhotoGrid = { columnCount: number; tileSize: number };

/** Divides the width between the screen margins into square tiles. */
export function usePhotoGrid(): PhotoGrid {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(contentWidth / MAX_TILE_SIZE));
  const tileSize = Math.floor((contentWidth - (columnCount - 1) * PHOTO_GRID_GAP) / columnCount);
  return { columnCount, tileSize };
}
