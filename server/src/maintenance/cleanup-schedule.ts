import { setTimeout } from "node:timers/promises";
import type { AppContext } from "../context.js";
import { runCleanup } from "./cleanup.js";

const CLEANUP_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Runs the cleanup now and then periodically. Resolves after `signal` is aborted. */
export async function runCleanupSchedule(context: AppContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await runCleanup(context, signal);
    } catch (error) {
      context.logger.error({ err: error }, "The cleanup failed");
    }
    // The timer rejects only when `signal` is aborted, which ends the loop.
    await setTimeout(CLEANUP_INTERVAL_MS, undefined, { signal }).catch(() => {});
  }
}
