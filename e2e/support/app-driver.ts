import { randomUUID } from "node:crypto";

import type { Download, Locator, Page } from "@playwright/test";
import { createInstance, type ParseKeys, type TFunction } from "i18next";

import type {} from "@/dev/browser/preview-api";
import { PENDING_SEED_KEY, SWITCHES_KEY } from "@/dev/browser/storage-keys";
import type { Seed } from "@/dev/demo/seed";
import type { DeviceSwitches, Handoffs } from "@/dev/stand-ins/simulated-device";
import { RESOURCES } from "@/locales/resources";
import type { Language } from "@/model/language";
import type { PinStatus } from "@/model/map";

export type OpenOptions = { route?: string; switches?: Partial<DeviceSwitches>; seed?: Seed };

type TranslationValues = Record<string, string | number>;

const STARTUP_TIMEOUT_MS = 120_000;

function createTranslator(language: Language): TFunction {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: language,
    keySeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The ${language} locale files have no key "${key}".`);
    },
  });
  return i18n.t;
}

/** One simulated phone. It finds controls by translation key, so steps work in both languages. */
export class AppDriver {
  readonly t: (key: ParseKeys, values?: TranslationValues) => string;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createTranslator(language);
  }

  /** Launches the app. The data of an earlier launch stays; `switches` replace the earlier ones. */
  async open({ route = "/", switches, seed }: OpenOptions = {}): Promise<void> {
    const entries = {
      ...(switches && { [SWITCHES_KEY]: JSON.stringify(switches) }),
      ...(seed && { [PENDING_SEED_KEY]: JSON.stringify(seed) }),
    };
    await this.page.addInitScript(
      ({ entries, launchId }) => {
        // The script also runs on each later page load, which must not repeat it.
        if (!localStorage.getItem(launchId))
          Object.assign(localStorage, entries, { [launchId]: 1 });
      },
      { entries, launchId: randomUUID() },
    );
    await this.page.goto(route, { timeout: STARTUP_TIMEOUT_MS });
    await this.waitForLaunch();
  }

  /** Kills the app and launches it at the current route. */
  async reload(): Promise<void> {
    await this.page.reload({ timeout: STARTUP_TIMEOUT_MS });
    await this.waitForLaunch();
  }

  private async waitForLaunch(): Promise<void> {
    const outcome = this.page.locator("#root [role=button], #root [role=tab], [data-launch-error]");
    await outcome.first().waitFor({ state: "attached", timeout: STARTUP_TIMEOUT_MS });
    const errors = await this.page.locator("[data-launch-error]").allTextContents();
    if (errors.length > 0) throw new Error(`The preview did not start: ${errors.join()}`);
  }

  getButton(key: ParseKeys, values?: TranslationValues): Locator {
    return this.page.getByRole("button", { name: this.t(key, values), exact: true });
  }

  getField(key: ParseKeys, values?: TranslationValues): Locator {
    return this.page.getByLabel(this.t(key, values), { exact: true }).filter({ visible: true });
  }

  getText(key: ParseKeys, values?: TranslationValues): Locator {
    return this.page.getByText(this.t(key, values), { exact: true }).filter({ visible: true });
  }

  getDialogButton(key: ParseKeys, values?: TranslationValues): Locator {
    return this.page.getByRole("alertdialog").locator(this.getButton(key, values));
  }

  getMenuItem(key: ParseKeys, values?: TranslationValues): Locator {
    return this.page.getByRole("menuitem", { name: this.t(key, values), exact: true });
  }

  getPin(label: string, status: PinStatus): Locator {
    return this.page.getByRole("button", { name: `${label}, ${status}`, exact: true });
  }

  openTab(name: "map" | "list" | "progress" | "visits" | "settings"): Promise<void> {
    return this.page
      .getByTestId("tab-bar")
      .getByRole("tab", { name: this.t(`tab.${name}`) })
      .click();
  }

  setSwitches(changes: Partial<DeviceSwitches>): Promise<void> {
    return this.page.evaluate((changes) => window.preview.setSwitches(changes), changes);
  }

  getHandoffs(): Promise<Handoffs> {
    return this.page.evaluate(() => window.preview.getHandoffs());
  }

  getPhotoDigests(): Promise<Record<string, string>> {
    return this.page.evaluate(() => window.preview.getPhotoDigests());
  }

  /** Presses `trigger` and answers the camera, gallery or document picker with `filePaths`. */
  async chooseFiles(trigger: Locator, filePaths: string[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), trigger.click()]);
    await chooser.setFiles(filePaths);
  }

  /** Presses `trigger` and returns the file that the app gives to the share sheet. */
  async receiveSharedFile(trigger: Locator): Promise<Download> {
    const [download] = await Promise.all([this.page.waitForEvent("download"), trigger.click()]);
    return download;
  }

  /** Swipes across the middle of the screen. "left" turns to the next page. */
  async swipe(direction: "left" | "right"): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    const offset = (direction === "left" ? 1 : -1) * (width / 4);
    await this.page.mouse.move(width / 2 + offset, height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(width / 2 - offset, height / 2, { steps: 5 });
    await this.page.mouse.up();
  }

  /** Returns the newest unread sign-in code that the server mailed to `email`. */
  async waitForCode(email: string): Promise<string> {
    const response = await this.page.request.get(`/inbox/${encodeURIComponent(email)}`, {
      failOnStatusCode: true,
    });
    return response.text();
  }
}
