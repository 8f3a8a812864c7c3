import { runInThisContext } from "node:vm";

/** Jest gives a test a copy of `process.env`, and only the original controls the time zone. */
const { env } = runInThisContext("process") as NodeJS.Process;

export async function runInTimeZone<Result>(timeZone: string, callback: () => Promise<Result>) {
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    return await callback();
  } finally {
    if (previousTimeZone === undefined) delete env.TZ;
    else env.TZ = previousTimeZone;
  }
}
