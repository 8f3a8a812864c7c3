import { CATALOGUE_MIGRATION } from "@/store/migrations/001-catalogue";
import { VISITS_MIGRATION } from "@/store/migrations/002-visits";
import { COLLECTOR_MIGRATION } from "@/store/migrations/003-collector";
import { SEARCH_INDEX_MIGRATION } from "@/store/migrations/004-search-index";

/** Append only: a released script has already run on users' devices and never changes. */
export const MIGRATIONS: readonly string[] = [
  CATALOGUE_MIGRATION,
  VISITS_MIGRATION,
  COLLECTOR_MIGRATION,
  SEARCH_INDEX_MIGRATION,
];
