import { randomUUID } from "node:crypto";

import { test as baseTest, expect, type Page } from "@playwright/test";

import type { Language } from "@/model/language";
import { removeTemporaryDirectories } from "@/tests/support/temporary-files";

import { AppDriver } from "./app-driver";

type Fixtures = {
  /** The device's language. Set it with `test.use({ language: "ja" })`. */
  language: Language;
  app: AppDriver;
  /** Another phone with its own storage, on the same server. */
  secondApp: AppDriver;
  /** An address that no other test uses. */
  email: string;
};

async function runApp(
  page: Page,
  language: Language,
  runTest: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const pageErrors: string[] = [];
  page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
  // A running Metro would otherwise reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await runTest(new AppDriver(page, language));
  removeTemporaryDirectories();
  expect(pageErrors, "uncaught errors in the page").toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  language: ["en", { option: true }],
  locale: ({ language }, provide) => provide(language === "ja" ? "ja-JP" : "en-GB"),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  email: ({}, provide) => provide(`visitor-${randomUUID().slice(0, 6)}@example.com`),
  app: ({ page, language }, provide) => runApp(page, language, provide),
  async secondApp({ browser, language }, provide) {
    const context = await browser.newContext();
    await runApp(await context.newPage(), language, provide).finally(() => context.close());
  },
});

export { expect };
