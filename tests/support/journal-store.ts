import { addDays, parseISO } from "date-fns";

import type { Seed } from "@/dev/demo/seed";
import { convertToCalendarDate } from "@/model/calendar-date";
import { installCatalogue } from "@/store/catalogue/install-catalogue";

import { seedStore } from "./seed-store";
import { SMALL_CATALOGUE } from "./small-catalogue";
import { createTestStore } from "./test-store";

const NARA = { prefectureCode: 29, lat: 34.68, lng: 135.84 };

export const CUSTOM_SHRINE = { ...NARA, id: "custom-1", name: "うらやまの祠" };

export const UNLISTED_SHRINE = { ...NARA, id: "removed", name: "氷室神社", nameEn: "Himuro Jinja" };

export async function createJournalStore(seed: Seed) {
  const store = await createTestStore();
  await installCatalogue(store.database, SMALL_CATALOGUE, { downloadedAt: null });
  await seedStore(store, seed);
  return store;
}

export function shiftDate(date: string, dayCount: number) {
  return convertToCalendarDate(addDays(parseISO(date), dayCount));
}
