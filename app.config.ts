import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { COLORS } from "./constants/theme";
import englishTexts from "./locales/native/en.json";
import { LANGUAGES } from "./model/language";
import { version } from "./package.json";
import { PRIVACY_MANIFEST } from "./scripts/privacy-manifest";
import { assertReleaseSettings, isReleaseBuild } from "./scripts/release-settings";
import { withAndroidAccent } from "./scripts/with-android-accent";

const APPLICATION_ID = "app.yashiro.mobile";

if (isReleaseBuild(process.env)) assertReleaseSettings(process.env);

const config: ExpoConfig = {
  name: "Yashiro",
  slug: "yashiro",
  version,
  scheme: "yashiro",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  primaryColor: COLORS.light.accent,
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./locales/native/${code}.json`])),
  experiments: { typedRoutes: true, reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "2",
    icon: { light: "./assets/images/icon.png", dark: "./assets/images/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishTexts.ios, CFBundleAllowMixedLocalizations: true },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: COLORS.light.accent,
    },
    // Android's backup holds 25 MB, so it would restore visits without their photos, if at all.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "@rnmapbox/maps",
    "expo-router",
    [
      "expo-build-properties",
      // Before Android 10 (API 29) the image picker's camera needs the storage permission.
      { android: { minSdkVersion: 29 }, ios: { enableSceneSupport: true } },
    ],
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: [...LANGUAGES] }],
    [
      "expo-location",
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 160,
        backgroundColor: COLORS.light.background,
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: COLORS.dark.background },
      },
    ],
  ],
};

export default withAndroidAccent(config, { light: COLORS.light.accent, dark: COLORS.dark.accent });
