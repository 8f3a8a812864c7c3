import { z } from "zod";

import { MIN_VISIT_DATE, type CalendarDate, type Photo } from "@/model/visit";

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;

const localDateTimeSchema = z.iso.datetime({ local: true });

/**
 * Converts "2024:05:16 10:52:38" to "2024-05-16T10:52:38". Returns null for anything else,
 * such as the zeros or blanks that a camera with no clock writes.
 */
export function parseExifDateTime(exifDateTime: string | null): Photo["takenAt"] {
  const match = exifDateTime?.match(EXIF_DATE_TIME_PATTERN);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const takenAt = `${year}-${month}-${day}T${time}`;
  return localDateTimeSchema.safeParse(takenAt).success && takenAt >= MIN_VISIT_DATE
    ? takenAt
    : null;
}

export function listPhotoDates(photos: Photo[]): CalendarDate[] {
  return photos.flatMap(({ takenAt }) => takenAt?.slice(0, "YYYY-MM-DD".length) ?? []);
}

/** Returns the first photo's date that is neither excluded nor in the future. */
export function findSuggestedDate(
  photos: Photo[],
  excludedDates: CalendarDate[],
  today: CalendarDate,
): CalendarDate | undefined {
  return listPhotoDates(photos).find((date) => date <= today && !excludedDates.includes(date));
}
