import { sql } from "drizzle-orm";

import type { QueryBuilder } from "@/store/database";

/**
 * Points visits and saved shrines at the entry that their shrine was merged into. Every device
 * does this for itself, so no row is stamped or queued for sync.
 */
export async function applyShrineRedirects(transaction: QueryBuilder): Promise<void> {
  await transaction.run(sql`
    update visits set shrine_id = (select to_id from shrine_redirects where from_id = shrine_id)
    where deleted = 0 and shrine_id in (select from_id from shrine_redirects)`);

  // When both ids have a row, the later change wins, as it does in sync.
  await transaction.run(sql`
    insert into saved_shrines (shrine_id, updated_at, deleted, sync_state, failure_cause)
    select to_id, updated_at, deleted, sync_state, failure_cause
    from saved_shrines, shrine_redirects where from_id = shrine_id
    on conflict (shrine_id) do update set
      updated_at = excluded.updated_at, deleted = excluded.deleted,
      sync_state = excluded.sync_state, failure_cause = excluded.failure_cause
    where excluded.updated_at > saved_shrines.updated_at`);
  await transaction.run(
    sql`delete from saved_shrines where shrine_id in (select from_id from shrine_redirects)`,
  );
}
