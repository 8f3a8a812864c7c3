import type { ImageSourcePropType } from "react-native";

import type { ThemeName } from "@/constants/theme";
import type { PinStatus } from "@/model/map";

export const PIN_IMAGES: Record<ThemeName, Record<PinStatus, ImageSourcePropType>> = {
  light: {
    visited: require("@/assets/images/pins/visited-light.png"),
    saved: require("@/assets/images/pins/saved-light.png"),
    unvisited: require("@/assets/images/pins/unvisited-light.png"),
  },
  dark: {
    visited: require("@/assets/images/pins/visited-dark.png"),
    saved: require("@/assets/images/pins/saved-dark.png"),
    unvisited: require("@/assets/images/pins/unvisited-dark.png"),
  },
};
