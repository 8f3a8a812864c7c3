import { runTransaction, type Database, type Transaction } from "../../database/client.js";
import { assembleCatalogue } from "../assemble-catalogue.js";
import type { Catalogue } from "../catalogue-schema.js";
import type { CuratedData } from "../curated/curated-schema.js";
import { createRelease } from "../publish/create-release.js";
import {
  decodeRelease,
  getShrineIdsBySourceId,
  lockRelease,
  replaceRelease,
  saveShrineIdsBySourceId,
} from "../publish/release-store.js";
import type { Tokenize } from "../readings/tokenizer.js";
import {
  assertSourcesNotShrunken,
  readSources,
  type RecordCounts,
} from "../sources/read-sources.js";
import { assignIds } from "./assign-ids.js";
import { buildShrines, type BuildResult } from "./build-shrines.js";

type ImportOptions = {
  sourceDirectory: string;
  isShrinkAllowed: boolean;
  curated: CuratedData;
  loadTokenizer: () => Promise<Tokenize>;
  reportProgress: (message: string) => void;
};

type ImportResult = {
  catalogue: Catalogue;
  isNewVersion: boolean;
  featuredWarnings: string[];
};

type Build = BuildResult & { recordCounts: RecordCounts };

/** A function of its own, so that the sources and the dictionary are freed before publishing. */
async function buildFromSources(options: ImportOptions): Promise<Build> {
  const { sourceDirectory, curated, loadTokenizer, reportProgress } = options;
  reportProgress(`Reading ${sourceDirectory}`);
  const sources = await readSources(sourceDirectory);
  const tokenize = await loadTokenizer();
  const { recordCounts } = sources;
  return { ...buildShrines(sources, curated, tokenize, reportProgress), recordCounts };
}

async function publishBuild(
  transaction: Transaction,
  { shrines, recordCounts, featuredWarnings }: Build,
  { curated, isShrinkAllowed }: ImportOptions,
): Promise<ImportResult> {
  const release = await lockRelease(transaction);
  if (release && !isShrinkAllowed) {
    assertSourcesNotShrunken(recordCounts, release.sourceRecordCounts);
  }
  const previous = release && (await decodeRelease(release));
  const { shrineIds, shrineIdsBySourceId, redirects } = assignIds(shrines, {
    shrines: previous?.shrines ?? [],
    redirects: previous?.redirects ?? [],
    shrineIdsBySourceId: await getShrineIdsBySourceId(transaction),
  });
  const drafts = [...shrineIds].map(([{ sourceIds, featuredId, ...shrine }, id]) => ({
    id,
    ...shrine,
  }));
  const draft = assembleCatalogue({ kind: "national", shrines: drafts, redirects }, curated);
  const catalogue = createRelease(draft, previous, new Date());

  // Also when the catalogue is unchanged, since its source ids and record counts may not be.
  await replaceRelease(transaction, catalogue, recordCounts);
  await saveShrineIdsBySourceId(transaction, shrineIdsBySourceId);
  return { catalogue, isNewVersion: catalogue !== previous, featuredWarnings };
}

/** Builds the national catalogue and publishes it in one transaction. */
export async function importCatalogue(
  database: Database,
  options: ImportOptions,
): Promise<ImportResult> {
  const build = await buildFromSources(options);
  options.reportProgress(`Publishing ${build.shrines.length} shrines`);
  return runTransaction(database, (transaction) => publishBuild(transaction, build, options));
}
