import { gt } from "drizzle-orm";
import { accounts } from "../database/account-tables.js";
import type { Database } from "../database/client.js";

const BATCH_SIZE = 1000;

export async function* iterateAccountIds(database: Database): AsyncGenerator<string> {
  let lastId: string | undefined;
  do {
    const batch = await database
      .select({ id: accounts.id })
      .from(accounts)
      .where(lastId ? gt(accounts.id, lastId) : undefined)
      .orderBy(accounts.id)
      .limit(BATCH_SIZE);
    yield* batch.map((account) => account.id);
    lastId = batch.at(-1)?.id;
  } while (lastId);
}
