import { differenceInCalendarDays, isSameMonth, parseISO } from "date-fns";

import { formatCalendarDate, type DateStyle } from "@/model/calendar-date";
import type { Language } from "@/model/language";
import type { CalendarDate } from "@/model/visit";

/** Both ends are included. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function createYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

function selectShortStyle({ startDate, endDate }: DateRange): DateStyle {
  if (isSameMonth(parseISO(startDate), parseISO(endDate))) return "day";
  return getCalendarYear(startDate) === getCalendarYear(endDate) ? "dayMonth" : "medium";
}

/** Writes a month or year that both ends share once, where `language` puts it. */
export function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  if (startDate === endDate) return formatCalendarDate(startDate, "medium", language);
  const shortStyle = selectShortStyle({ startDate, endDate });
  return language === "ja"
    ? `${formatCalendarDate(startDate, "medium", "ja")}〜${formatCalendarDate(endDate, shortStyle, "ja")}`
    : `${formatCalendarDate(startDate, shortStyle, "en")} – ${formatCalendarDate(endDate, "medium", "en")}`;
}
