import { desc, eq, or } from "drizzle-orm";
import { union } from "es-toolkit";

import type { Photo, ShrineSnapshot, VisitContent, VisitTag } from "@/model/visit";
import { shrines } from "@/store/catalogue/catalogue-tables";
import { saveCustomShrine, type CustomShrineEdit } from "@/store/custom-shrines";
import { createPhoto } from "@/store/photo-files";
import { setShrineSaved } from "@/store/saved-shrines";
import type { Store } from "@/store/store";
import { getVisit, saveVisit } from "@/store/visits";

import { drawPicture, type PictureKind } from "./pictures";
import { getSeedVisitId } from "./seed-visit-id";

type SeedShrine = ShrineSnapshot & { id: string };

export type SeedVisit = Partial<Omit<VisitContent, "photos">> & {
  /** A catalogue id or name in either language, or a custom or unlisted shrine in full. */
  shrine: string | SeedShrine;
  pictures?: PictureKind[];
};

/** User data to write before the app starts. */
export type Seed = {
  visits?: SeedVisit[];
  /** Catalogue ids or names. */
  savedShrines?: string[];
  customShrines?: CustomShrineEdit[];
};

/** Returns a URI from which the store's image service can decode `svg`. */
type CreateSvgUri = (svg: string) => string;

/** Of several shrines with one name, returns the best known. */
export async function findSeedShrine(store: Store, idOrName: string): Promise<SeedShrine> {
  const { id, name, nameEn, prefectureCode, lat, lng } = shrines;
  const shrine = await store.database.reader
    .select({ id, name, nameEn, prefectureCode, lat, lng })
    .from(shrines)
    .where(or(eq(id, idOrName), eq(name, idOrName), eq(nameEn, idOrName)))
    .orderBy(desc(shrines.prominence))
    .get();
  if (!shrine) throw new Error(`The catalogue has no shrine with the id or name "${idOrName}".`);
  return shrine;
}

async function writeVisit(
  store: Store,
  visit: SeedVisit,
  index: number,
  createSvgUri: CreateSvgUri,
): Promise<void> {
  const { shrine, pictures = [], visitDate = "2026-05-16", rating = 4, notes = "" } = visit;
  const { id: shrineId, ...shrineSnapshot } =
    typeof shrine === "string" ? await findSeedShrine(store, shrine) : shrine;

  const photos: Photo[] = [];
  for (const kind of pictures) {
    const variant = index * 7 + photos.length;
    const svg = drawPicture(kind, { shrineName: shrineSnapshot.name, visitDate, variant });
    const photo = await createPhoto(store, createSvgUri(svg), { takenAt: `${visitDate}T10:30:00` });
    photos.push({ ...photo, isGoshuin: kind === "goshuin" });
  }

  const tags = union<VisitTag>(pictures.includes("goshuin") ? ["goshuin"] : [], visit.tags ?? []);
  await saveVisit(store, {
    id: getSeedVisitId(index),
    shrineId,
    shrineSnapshot,
    content: { visitDate, rating, notes, photos, tags },
    removedPhotoIds: [],
  });
}

/** Writes `seed` through the store's own functions. Repeating it adds nothing. */
export async function writeSeed(
  store: Store,
  { visits = [], savedShrines = [], customShrines = [] }: Seed,
  createSvgUri: CreateSvgUri,
): Promise<void> {
  for (const shrine of customShrines) await saveCustomShrine(store, shrine);
  for (const [index, visit] of visits.entries()) {
    const storedVisit = await getVisit(store.database.reader, getSeedVisitId(index));
    if (!storedVisit) await writeVisit(store, visit, index, createSvgUri);
  }
  for (const idOrName of savedShrines) {
    await setShrineSaved(store, (await findSeedShrine(store, idOrName)).id, true);
  }
}
