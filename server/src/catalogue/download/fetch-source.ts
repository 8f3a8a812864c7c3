import pRetry, { AbortError } from "p-retry";
import type { SourceRequest } from "./source-requests.js";

export type FetchOptions = {
  /** Both services refuse a client that does not identify itself. */
  userAgent: string;
  sleep: (durationMs: number) => Promise<unknown>;
  reportProgress: (message: string) => void;
};

const RETRY_COUNT = 4;
const REQUEST_TIMEOUT_MS = 300_000;
/** What Overpass asks for after HTTP 429. */
const MINIMUM_RETRY_DELAY_MS = 30_000;

class HttpStatusError extends Error {
  readonly retryAfterMs: number;

  constructor(response: Response) {
    super(`HTTP ${response.status}`);
    // Retry-After is a number of seconds or a date.
    const retryAfter = response.headers.get("Retry-After") ?? "0";
    this.retryAfterMs = /^\d+$/.test(retryAfter)
      ? Number(retryAfter) * 1000
      : Date.parse(retryAfter) - Date.now() || 0;
  }
}

async function fetchValidText(request: SourceRequest, userAgent: string): Promise<string> {
  const response = await fetch(request.url, {
    method: request.form ? "POST" : "GET",
    headers: { "User-Agent": userAgent, Accept: "application/sparql-results+json, */*;q=0.5" },
    body: request.form && new URLSearchParams(request.form),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) {
    const error = new HttpStatusError(response);
    throw response.status === 429 || response.status >= 500 ? error : new AbortError(error);
  }
  if ([...request.parseText(text)].length === 0) throw new Error("The reply has no records");
  return text;
}

/** Returns a reply that the importer can read, retrying on overload and on incomplete replies. */
export function fetchSource(request: SourceRequest, options: FetchOptions): Promise<string> {
  return pRetry(() => fetchValidText(request, options.userAgent), {
    retries: RETRY_COUNT,
    // The delay depends on the response, so it is applied in `onFailedAttempt`.
    minTimeout: 0,
    onFailedAttempt: async ({ error, attemptNumber, retriesLeft }) => {
      if (retriesLeft === 0) return;
      const retryAfterMs = error instanceof HttpStatusError ? error.retryAfterMs : 0;
      const delayMs = Math.max(MINIMUM_RETRY_DELAY_MS * attemptNumber, retryAfterMs);
      options.reportProgress(
        `${request.fileName} failed (${error.message}); retrying in ${Math.ceil(delayMs / 1000)} s`,
      );
      await options.sleep(delayMs);
    },
  });
}
