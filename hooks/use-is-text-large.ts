import { useWindowDimensions } from "react-native";

/** The least window width, in points at the default text size, that fits text in two columns. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** The same for a row that also has an icon column. */
export const MIN_DENSE_ROW_WIDTH = 340;

/** True when the system's text size is so large that side-by-side texts should stack. */
export function useIsTextLarge(minWidth: number = MIN_TWO_COLUMN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
