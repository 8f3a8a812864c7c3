import { foldCharacters } from "@/model/search/normalize-search-text";
import type { ShrineSummary } from "@/model/shrine";
import type { Photo, Visit, VisitTag } from "@/model/visit";

export type TimelineEntry = { visit: Visit; shrine: ShrineSummary };

export type GoshuinEntry = TimelineEntry & { photo: Photo };

export type VisitFilter = { text: string; tag: VisitTag | null; year: number | null };

export const EMPTY_VISIT_FILTER: VisitFilter = { text: "", tag: null, year: null };

/** Returns a test for notes that hold every word of `text`, in any case, width or kana script. */
export function createNotesMatcher(text: string): (notes: string) => boolean {
  const words = foldCharacters(text).split(/\s+/).filter(Boolean);
  return (notes) => {
    const foldedNotes = foldCharacters(notes);
    return words.length > 0 && words.every((word) => foldedNotes.includes(word));
  };
}

export function extractGoshuinEntries(entries: TimelineEntry[]): GoshuinEntry[] {
  return entries.flatMap((entry) =>
    entry.visit.photos.filter((photo) => photo.isGoshuin).map((photo) => ({ ...entry, photo })),
  );
}
