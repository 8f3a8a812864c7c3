import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { findBundleProblems } from "@/scripts/bundle-sources";
import { reportProblems, runCommand } from "@/scripts/check-support";

const OUTPUT_DIRECTORY = "dist/bundle-check";
const PLATFORMS = ["ios", "android"];

// These bundles are never shipped. The reserved .invalid domain resolves nowhere.
const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.yashiro.invalid",
  EXPO_PUBLIC_MAPBOX_TOKEN: "pk.bundle-check",
};

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const outputOptions = ["--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  // Metro caches code with the settings inlined, so a real release must not share this cache.
  const cacheDirectory = path.join(tmpdir(), "yashiro-bundle-check");
  mkdirSync(cacheDirectory, { recursive: true });
  runCommand("npx", ["expo", "export", ...platformOptions, ...outputOptions], {
    ...RELEASE_SETTINGS,
    TMPDIR: cacheDirectory,
  });
}

function listSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

exportBundles();
reportProblems(
  PLATFORMS.flatMap((platform) => findBundleProblems(platform, listSources(platform))),
  "The iOS and Android bundles build and contain no development code.",
);
