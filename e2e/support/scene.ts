import path from "node:path";

import type { Locator } from "@playwright/test";

import type { AppDriver } from "./app-driver";
import { test } from "./fixtures";
import { LAYOUTS, parseScreenshotOptions } from "./screenshot-options";
import { waitForStableScreen } from "./stable-screen";

/** Captures the current state in every variant, with `focus` scrolled into view in each. */
type Capture = (name: string, focus?: Locator) => Promise<void>;

const options = parseScreenshotOptions(JSON.parse(process.env.SCREENSHOT_ARGUMENTS ?? "[]"));

async function applyLayout(app: AppDriver, name: keyof typeof LAYOUTS): Promise<void> {
  await app.page.setViewportSize(LAYOUTS[name].viewport);
  await app.setSwitches({ textScale: LAYOUTS[name].textScale });
}

async function captureVariants(app: AppDriver, name: string, focus?: Locator): Promise<void> {
  const { page, language } = app;
  await page.mouse.move(0, 0);
  for (const layout of options.layouts) {
    await applyLayout(app, layout);
    for (const colorScheme of options.schemes) {
      await page.emulateMedia({ colorScheme });
      await waitForStableScreen(page);
      if (focus) {
        await focus.evaluate((element) => element.scrollIntoView({ block: "center" }));
        // A screen may react to the scroll offset.
        await waitForStableScreen(page);
      }
      const fileName = `${name}.${language}.${colorScheme}.${layout}.png`;
      await page.screenshot({ path: path.join(options["output-directory"], fileName) });
    }
  }
  await applyLayout(app, "regular");
}

/**
 * Declares a scene. `reachState` runs once per language, and its last state is captured as `name`.
 * To save launches, it may call `capture` for the states that it passes on the way.
 */
export function defineScene(
  name: string,
  reachState: (app: AppDriver, capture: Capture) => Promise<Locator | void>,
): void {
  if (!options.scenes.test(name)) return;
  for (const language of options.languages) {
    test.describe(language, () => {
      test.use({ language, deviceScaleFactor: options["pixel-ratio"] });
      test(name, async ({ app }) => {
        const focus = await reachState(app, (...args) => captureVariants(app, ...args));
        await captureVariants(app, name, focus ?? undefined);
      });
    });
  }
}
