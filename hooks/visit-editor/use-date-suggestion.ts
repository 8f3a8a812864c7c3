import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { convertToCalendarDate } from "@/model/calendar-date";
import { findSuggestedDate, listPhotoDates } from "@/model/photo-date";
import type { CalendarDate, Photo, VisitContent } from "@/model/visit";

export type DateSuggestion = { date: CalendarDate; acceptDate(): void; dismissDate(): void };

/** Offers the date of a newly added photo, once, when it differs from the visit's. */
export function useDateSuggestion(
  form: UseFormReturn<VisitContent>,
  initialPhotos: Photo[],
): DateSuggestion | null {
  const { store } = useRuntime();
  const [visitDate, photos] = useWatch({ control: form.control, name: ["visitDate", "photos"] });
  const [answeredDates, setAnsweredDates] = useState(() => listPhotoDates(initialPhotos));
  const today = convertToCalendarDate(store.getTime());
  const date = findSuggestedDate(photos, [visitDate, ...answeredDates], today);
  if (!date) return null;

  const dismissDate = (): void => setAnsweredDates([...answeredDates, ...listPhotoDates(photos)]);
  return {
    date,
    acceptDate() {
      form.setValue("visitDate", date, { shouldValidate: true });
      dismissDate();
    },
    dismissDate,
  };
}
