import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { MIN_TOUCH_SIZE } from "@/constants/theme";
import type { Seed } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";

import { expect, test } from "./support/fixtures";
import { waitForStableScreen } from "./support/stable-screen";

const seed: Seed = {
  visits: [{ shrine: "yasaka-jinja", visitDate: "2026-05-16", pictures: ["day", "goshuin"] }],
  savedShrines: ["heian-jingu"],
};

const ROUTES = [
  "/",
  "/list?prefectureCode=26",
  "/progress",
  "/visits",
  "/settings",
  "/shrine/yasaka-jinja",
  "/shrine/yasaka-jinja/album",
  `/visit/${getSeedVisitId(0)}`,
  `/visit-editor?visitId=${getSeedVisitId(0)}`,
  "/journey/2026-05-16",
  "/region/kinki",
  "/collection/five-shrines-of-kyoto",
  "/custom-shrine-editor",
  "/sign-in",
  "/export-import",
];

/** The rules that mean the same on a phone as in a browser. */
const AXE_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-required-attr",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "label",
  "nested-interactive",
  "role-img-alt",
];

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** The map's pins are left out: they belong to its stand-in. */
function listSmallControls(page: Page) {
  const selector = ":is([role=button], [role=radio], [role=checkbox], input, textarea):not(.map *)";
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );
}

for (const route of ROUTES) {
  test(`${route} meets the accessibility rules in both themes`, async ({ app, page }) => {
    await app.open({ route, seed });

    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableScreen(page);
      expect(await listAxeViolations(page)).toEqual([]);
    }
    expect(await listSmallControls(page)).toEqual([]);
  });
}
