import { isDeepStrictEqual } from "node:util";
import type { CatalogueDraft } from "../assemble-catalogue.js";
import { catalogueSchema, type Catalogue } from "../catalogue-schema.js";
import { getNextVersion } from "./catalogue-version.js";

/**
 * Gives `draft` a version and gives each shrine its `updatedAt`: `date` for a new or changed shrine,
 * the value in `previous` otherwise. Returns `previous` itself when nothing changed.
 */
export function createRelease(
  draft: CatalogueDraft,
  previous: Catalogue | undefined,
  date: Date,
): Catalogue {
  const updatedAt = date.toISOString();
  const unvalidatedRelease: Catalogue = {
    ...draft,
    version: getNextVersion(previous?.version, date),
    shrines: draft.shrines.map((shrine) => ({ ...shrine, updatedAt })),
  };
  // `previous` was read from JSON, which has no undefined properties to compare with.
  const release = catalogueSchema.parse(JSON.parse(JSON.stringify(unvalidatedRelease)));
  if (!previous) return release;

  const previousShrines = new Map(previous.shrines.map((shrine) => [shrine.id, shrine]));
  release.shrines = release.shrines.map((shrine) => {
    const previousShrine = previousShrines.get(shrine.id);
    return previousShrine && isDeepStrictEqual({ ...previousShrine, updatedAt }, shrine)
      ? previousShrine
      : shrine;
  });
  return isDeepStrictEqual({ ...release, version: previous.version }, previous)
    ? previous
    : release;
}
