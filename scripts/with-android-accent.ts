import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from "expo/config-plugins";

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = "colorAccent";

/** A config plugin that colours Android's dialog buttons and text handles, which default to teal. */
export function withAndroidAccent(
  config: ExpoConfig,
  colors: { light: string; dark: string },
): ExpoConfig {
  config = withAndroidColors(config, (file) => {
    Colors.assignColorValue(file.modResults, { name: COLOR_NAME, value: colors.light });
    return file;
  });
  config = withAndroidColorsNight(config, (file) => {
    Colors.assignColorValue(file.modResults, { name: COLOR_NAME, value: colors.dark });
    return file;
  });
  return withAndroidStyles(config, (file) => {
    Styles.assignStylesValue(file.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return file;
  });
}
