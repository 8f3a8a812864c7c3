import { spawnSync } from "node:child_process";

import { parseScreenshotOptions } from "./screenshot-options";

function runScreenshots(args: string[]): number {
  const { fileFilters, "output-directory": outputDirectory } = parseScreenshotOptions(args);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("@playwright/test/cli"), "test", "--project=screenshots", ...fileFilters],
    { stdio: "inherit", env: { ...process.env, SCREENSHOT_ARGUMENTS: JSON.stringify(args) } },
  );
  if (status === 0) console.log(`Screenshots are in ${outputDirectory}`);
  return status ?? 1;
}

try {
  process.exitCode = runScreenshots(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
