import { z } from "zod";

import {
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_RATING,
  MIN_VISIT_DATE,
  VISIT_TAGS,
  type CalendarDate,
  type Photo,
  type VisitContent,
} from "@/model/visit";

export type VisitErrorCode =
  | "dateInvalid"
  | "dateTooEarly"
  | "dateInFuture"
  | "ratingRequired"
  | "notesTooLong"
  | "tooManyPhotos";

function createErrorOptions(code: VisitErrorCode): { error: VisitErrorCode } {
  return { error: code };
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/**
 * Returns the rules for an edit of `initialContent`. Each issue's message is a `VisitErrorCode`.
 * An unchanged date is never in the future, since it may have been set in a later time zone.
 */
export function createVisitSchema(
  initialContent: VisitContent,
  getToday: () => CalendarDate,
): z.ZodType<VisitContent, VisitContent> {
  // Photos added on two devices can merge to more than the limit, and the visit stays editable.
  const maxPhotoCount = Math.max(MAX_PHOTO_COUNT, initialContent.photos.length);
  return z.object({
    visitDate: z.iso
      .date(createErrorOptions("dateInvalid"))
      .refine((date) => date >= MIN_VISIT_DATE, createErrorOptions("dateTooEarly"))
      .refine(
        (date) => date === initialContent.visitDate || date <= getToday(),
        createErrorOptions("dateInFuture"),
      ),
    rating: z.int(createErrorOptions("ratingRequired")).min(1).max(MAX_RATING),
    notes: z
      .string()
      .refine(
        (notes) => countCodePoints(notes) <= MAX_NOTES_LENGTH,
        createErrorOptions("notesTooLong"),
      )
      .trim(),
    tags: z.array(z.enum(VISIT_TAGS)),
    photos: z.array(z.custom<Photo>()).max(maxPhotoCount, createErrorOptions("tooManyPhotos")),
  });
}
