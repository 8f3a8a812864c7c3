import { difference, uniq } from "es-toolkit";
import type { AndroidManifest, InfoPlist } from "expo/config-plugins";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import englishTexts from "@/locales/native/en.json";
import japaneseTexts from "@/locales/native/ja.json";
import { dependencies } from "@/package.json";
import { reportProblems, runCommand } from "@/scripts/check-support";

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "INTERNET",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_PERMISSIONS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
] as const;

/** expo-dev-client adds this key, and a build phase that removes it from a release. */
const DEV_CLIENT_IOS_PERMISSION = "NSLocalNetworkUsageDescription";

type NativeFiles = { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };

function resolveNativeFiles(): NativeFiles {
  const output = runCommand("npx", ["expo", "config", "--type", "introspect", "--json"]);
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges these into the app's manifest, and the resolved config does not show them. */
function listLibraryPermissions(packageName: string): string[] {
  const filePath = path.join("node_modules", packageName, "android/src/main/AndroidManifest.xml");
  if (!existsSync(filePath)) return [];
  const pattern = /(?<=<uses-permission[^>]*android:name=")[^"]+/g;
  return readFileSync(filePath, "utf8").match(pattern) ?? [];
}

function listAndroidPermissions({ manifest }: AndroidManifest): string[] {
  const entries = (manifest["uses-permission"] ?? []).map(({ $: attributes }) => attributes);
  const declaredNames = entries.map((entry) => entry["android:name"]);
  const blockedNames = entries
    .filter((entry) => entry["tools:node"] === "remove")
    .map((entry) => entry["android:name"]);
  const libraryNames = Object.keys(dependencies).flatMap(listLibraryPermissions);
  return difference(uniq([...declaredNames, ...libraryNames]), blockedNames);
}

function listIosPermissions(texts: object): string[] {
  return Object.keys(texts).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEV_CLIENT_IOS_PERMISSION,
  );
}

function comparePermissions(
  source: string,
  actual: string[],
  expected: readonly string[],
): string[] {
  return [
    ...difference(actual, expected).map((name) => `${source} has the unexpected ${name}.`),
    ...difference(expected, actual).map((name) => `${source} lacks ${name}.`),
  ];
}

function checkPermissions(): string[] {
  const { android, ios } = resolveNativeFiles();
  const iosSources = { "Info.plist": ios.infoPlist, "locales/native/ja.json": japaneseTexts.ios };
  return [
    ...comparePermissions(
      "AndroidManifest.xml",
      listAndroidPermissions(android.manifest),
      EXPECTED_ANDROID_PERMISSIONS,
    ),
    ...Object.entries(iosSources).flatMap(([source, texts]) =>
      comparePermissions(source, listIosPermissions(texts), EXPECTED_IOS_PERMISSIONS),
    ),
    ...EXPECTED_IOS_PERMISSIONS.filter((key) => ios.infoPlist[key] !== englishTexts.ios[key]).map(
      (key) => `Info.plist's ${key} differs from locales/native/en.json.`,
    ),
  ];
}

reportProblems(checkPermissions(), "Both platforms request exactly the expected permissions.");
