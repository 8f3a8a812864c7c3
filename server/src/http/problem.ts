import { z } from "zod";

/** Clients branch on these codes, so a code is never renamed or given another status. */
export const PROBLEM_TYPES = {
  invalid_request: { status: 400, title: "The request is invalid" },
  invalid_code: { status: 400, title: "The code is wrong, expired or already used" },
  unauthorized: { status: 401, title: "The session token is missing or no longer valid" },
  not_found: { status: 404, title: "The resource does not exist" },
  cursor_invalid: { status: 409, title: "The cursor does not belong to this account's history" },
  visit_not_found: { status: 409, title: "The photo's visit has not been uploaded" },
  photo_limit_exceeded: { status: 409, title: "The visit has too many photos" },
  payload_too_large: { status: 413, title: "The request body is too large" },
  storage_limit_exceeded: { status: 413, title: "The account's storage is full" },
  invalid_image: { status: 422, title: "The file is not a complete JPEG within the pixel limit" },
  rate_limited: { status: 429, title: "Too many requests; see the Retry-After header" },
  internal_error: { status: 500, title: "The server failed" },
  mail_failed: { status: 502, title: "The email could not be sent" },
  service_unavailable: { status: 503, title: "The service is temporarily unavailable" },
} as const;

export type ProblemCode = keyof typeof PROBLEM_TYPES;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_TYPES) as ProblemCode[]).meta({ id: "ProblemCode" }),
    detail: z.string(),
    retryAfterSeconds: z.int().optional().describe("Set for `rate_limited`."),
  })
  .meta({ id: "Problem" });

type ProblemOptions = ErrorOptions & { retryAfterSeconds?: number };

/** Thrown to answer a request with `application/problem+json`. The client sees `detail`. */
export class ProblemError extends Error {
  override readonly name = "ProblemError";
  readonly problem: z.infer<typeof problemSchema>;

  constructor(code: ProblemCode, detail: string, options: ProblemOptions = {}) {
    super(detail, options);
    const { retryAfterSeconds } = options;
    this.problem = { ...PROBLEM_TYPES[code], code, detail, retryAfterSeconds };
  }
}

/** Returns `input` as `schema` parses it, or throws `invalid_request` naming each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const causes = result.error.issues
    .slice(0, 10)
    .map((issue) => `${issue.path.join(".") || "body"}: ${issue.message}`);
  throw new ProblemError("invalid_request", causes.join("; "));
}
