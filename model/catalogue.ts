import type { z } from "zod";

import type {
  catalogueEnvelopeSchema,
  catalogueShrineSchema,
  catalogueVersionSchema,
} from "@/model/catalogue-schema";

export type CatalogueVersion = z.infer<typeof catalogueVersionSchema>;

export type CatalogueKind = CatalogueVersion["kind"];

export type CatalogueShrine = z.infer<typeof catalogueShrineSchema>;

export type Catalogue = Omit<z.infer<typeof catalogueEnvelopeSchema>, "shrines"> & {
  shrines: CatalogueShrine[];
};

export type Prefecture = Catalogue["prefectures"][number];

export type Region = Catalogue["regions"][number];

/** The fields of a shrine that only its detail page reads. */
export type ShrineDetailFields = Omit<
  CatalogueShrine,
  | "id"
  | "name"
  | "nameEn"
  | "prefectureCode"
  | "municipality"
  | "municipalityEn"
  | "lat"
  | "lng"
  | "prominence"
  | "alternativeReadings"
>;

export type CatalogueMeta = CatalogueVersion & {
  /** Milliseconds since the Unix epoch; null for the catalogue that ships with the app. */
  downloadedAt: number | null;
  shrineCount: number;
  licence: string;
  attribution: string;
};

/** From this prominence, a shrine can be listed among the best-known matches. */
export const WELL_KNOWN_PROMINENCE = 20;
/** From this prominence, a shrine that matches by an alias can lead the results. */
export const FAMOUS_PROMINENCE = 50;

function compareVersions(left: string, right: string): number {
  const leftParts = left.split(".").map(Number);
  const rightParts = right.split(".").map(Number);
  const differences = [0, 1, 2].map((index) => (leftParts[index] ?? 0) - (rightParts[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** A national catalogue outranks any featured one; within a kind, only a newer version wins. */
export function shouldReplaceCatalogue(
  installed: CatalogueVersion | null,
  candidate: CatalogueVersion,
): boolean {
  if (!installed) return true;
  if (installed.kind !== candidate.kind) return candidate.kind === "national";
  return compareVersions(candidate.version, installed.version) > 0;
}

/** Points each redirect at the end of its chain, and drops those that reach no listed shrine. */
export function flattenRedirects({ redirects, shrines }: Catalogue): Catalogue["redirects"] {
  const listedIds = new Set(shrines.map((shrine) => shrine.id));
  const targetIds = new Map(redirects.map(({ fromId, toId }) => [fromId, toId]));
  return [...targetIds.keys()].flatMap((fromId) => {
    const seenIds = new Set<string>();
    let toId: string | undefined = fromId;
    while (toId !== undefined && !listedIds.has(toId) && !seenIds.has(toId)) {
      seenIds.add(toId);
      toId = targetIds.get(toId);
    }
    return toId !== undefined && toId !== fromId && listedIds.has(toId) ? [{ fromId, toId }] : [];
  });
}
