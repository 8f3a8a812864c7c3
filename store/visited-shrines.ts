import { sql, type SQL } from "drizzle-orm";

/**
 * A subquery with one row per shrine that has a live visit meeting `condition`. Its columns are
 * `first_visit_date`, `is_listed` and `prefecture_code`. The prefecture comes from the catalogue,
 * then from the user's own shrine, then from a visit's snapshot.
 */
export function buildVisitedShrines(condition: SQL = sql`true`): SQL {
  return sql`(
    select first_visit_date, shrines.id is not null as is_listed,
      coalesce(
        shrines.prefecture_code,
        (select prefecture_code from custom_shrines where id = visited.shrine_id),
        (select shrine_snapshot ->> 'prefectureCode' from visits
          where shrine_id = visited.shrine_id and deleted = 0)
      ) as prefecture_code
    from (
      select shrine_id, min(visit_date) as first_visit_date from visits
      where deleted = 0 and ${condition} group by shrine_id
    ) as visited
    left join shrines on shrines.id = visited.shrine_id
  )`;
}
