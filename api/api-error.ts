import { type AxiosRequestConfig, isAxiosError } from "axios";
import { z } from "zod";

import type { components } from "@/api/schema";

type ProblemCode = components["schemas"]["ProblemCode"];

const problemSchema = z.object({ code: z.string(), retryAfterSeconds: z.number().optional() });

/** "transient" is a lost connection, a timeout, a 5xx, or a reply that is not our server's. */
type ApiErrorKind = "transient" | "unauthorized" | "refused";

function classifyStatus(status: number | undefined): ApiErrorKind {
  if (status === 401) return "unauthorized";
  const isRefusal = status !== undefined && status >= 400 && status < 500 && status !== 408;
  return isRefusal ? "refused" : "transient";
}

const OUTAGE_STATUSES = [408, 502, 503, 504];

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The connection or the whole server failed, so other requests would fail too. */
  readonly isOutage: boolean;
  readonly status: number | undefined;
  readonly code: ProblemCode | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(request: AxiosRequestConfig, cause: unknown) {
    // The axios error is not kept as `cause`, because its config holds the session token.
    super(`${request.method} ${request.url} failed: ${String(cause)}`);
    const response = isAxiosError(cause) ? cause.response : undefined;
    const problem = problemSchema.safeParse(response?.data).data;
    this.name = "ApiError";
    this.kind = classifyStatus(response?.status);
    this.isOutage = response ? OUTAGE_STATUSES.includes(response.status) : isAxiosError(cause);
    this.status = response?.status;
    this.code = problem?.code as ProblemCode | undefined;
    this.retryAfterSeconds = problem?.retryAfterSeconds;
  }
}
