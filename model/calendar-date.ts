import { format, parseISO } from "date-fns";
import { ja } from "date-fns/locale/ja";

import type { Language } from "@/model/language";
import type { CalendarDate } from "@/model/visit";

const DATE_PATTERNS = {
  full: { en: "EEEE d\u00a0MMMM yyyy", ja: "yyyy年M月d日（EEE）" },
  medium: { en: "d MMM yyyy", ja: "yyyy年M月d日" },
  dayMonth: { en: "d MMM", ja: "M月d日" },
  day: { en: "d", ja: "d日" },
  monthYear: { en: "MMMM yyyy", ja: "yyyy年M月" },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Returns the date that a calendar in the device's time zone shows at `instant`. */
export function convertToCalendarDate(instant: Date | number): CalendarDate {
  return format(instant, "yyyy-MM-dd");
}

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle,
  language: Language,
): string {
  // parseISO reads a date without a time as local midnight, so no time zone shifts the day.
  return format(parseISO(date), DATE_PATTERNS[style][language], {
    locale: language === "ja" ? ja : undefined,
  });
}
