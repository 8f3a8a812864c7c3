import { z } from "zod";
import { OperatorError } from "./operator-error.js";

const limitSchema = z.coerce.number().int().min(1).max(1_000_000_000);

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "expected a postgres:// URL" }),
  DATABASE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "expected an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string("expected the sender's email address").includes("@"),
  PHOTO_DIRECTORY: z.string("expected the path of a directory"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CODES_PER_ADDRESS_PER_HOUR: limitSchema.default(5),
  CODES_PER_CLIENT_PER_HOUR: limitSchema.default(30),
  VERIFICATIONS_PER_CLIENT_PER_HOUR: limitSchema.default(100),
  ACCOUNT_STORAGE_MEGABYTES: limitSchema.default(20_000),
  ACCOUNT_RECORD_LIMIT: limitSchema.default(500_000),
});

export type Config = z.output<typeof configSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  // A line such as `PORT=` in .env means that the variable is not set.
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new OperatorError(`Invalid configuration (see .env.example). ${causes.join("; ")}`);
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
