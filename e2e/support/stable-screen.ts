import type { Page } from "@playwright/test";

const IDLE_PERIOD_MS = 300;
/** A screen with a countdown or a spinner never stops changing. */
const TIMEOUT_MS = 8000;

/** Waits until images and maps have drawn and the document has stopped changing. */
export function waitForStableScreen(page: Page): Promise<void> {
  return page.evaluate(
    async ({ idlePeriodMs, timeoutMs }) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });

      const deadline = performance.now() + timeoutMs;
      while (hasChanged && performance.now() < deadline) {
        const loadingImages = [...document.images].filter((image) => !image.complete);
        const loadingMaps = document.querySelectorAll(".map[aria-busy=true]");
        hasChanged = [...loadingImages, ...loadingMaps].some((element) =>
          element.checkVisibility(),
        );
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => setTimeout(resolve, idlePeriodMs));
      }
      observer.disconnect();
    },
    { idlePeriodMs: IDLE_PERIOD_MS, timeoutMs: TIMEOUT_MS },
  );
}
