import type { Page } from "@playwright/test";

const QUIET_PERIOD_MS = 300;
/** A screen with a countdown or a spinner never stops changing. */
const MAX_WAIT_MS = 8000;

/** Waits until images and maps have drawn and the document has stopped changing. */
export function waitForStableScreen(page: Page): Promise<void> {
  return page.evaluate(
    async ({ quietPeriodMs, maxWaitMs }) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });

      const deadline = performance.now() + maxWaitMs;
      while (hasChanged && performance.now() < deadline) {
        hasChanged = [...document.querySelectorAll("img, .map[aria-busy=true]")].some(
          (element) => element.checkVisibility() && !(element as HTMLImageElement).complete,
        );
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, maxWaitMs: MAX_WAIT_MS },
  );
}
