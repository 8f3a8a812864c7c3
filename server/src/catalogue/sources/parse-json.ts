import { z } from "zod";
import { OperatorError } from "../../operator-error.js";

export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`truncated or invalid JSON (${String(error)})`, { cause: error });
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new OperatorError(
    `unexpected JSON at "${z.core.toDotPath(issue?.path ?? [])}" (${issue?.message})`,
  );
}
