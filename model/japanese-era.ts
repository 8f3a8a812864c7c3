import { formatCalendarDate } from "@/model/calendar-date";
import { createYearRange, getCalendarYear } from "@/model/date-range";
import type { CalendarDate } from "@/model/visit";

type Era = { name: string; startDate: CalendarDate };

/** No visit is dated before 1900, so no earlier era is needed. */
const MEIJI: Era = { name: "明治", startDate: "1868-10-23" };

/** Newest first. Hermes has no dependable Japanese calendar in `Intl`. */
const ERAS: Era[] = [
  { name: "令和", startDate: "2019-05-01" },
  { name: "平成", startDate: "1989-01-08" },
  { name: "昭和", startDate: "1926-12-25" },
  { name: "大正", startDate: "1912-07-30" },
  MEIJI,
];

function formatEraYear(date: CalendarDate): string {
  const era = ERAS.find(({ startDate }) => date >= startDate) ?? MEIJI;
  const eraYear = getCalendarYear(date) - getCalendarYear(era.startDate) + 1;
  return `${era.name}${eraYear === 1 ? "元" : eraYear}年`;
}

/** Formats `date` as it is written on a goshuin, such as "令和元年5月1日". */
export function formatEraDate(date: CalendarDate): string {
  return formatEraYear(date) + formatCalendarDate(date, "dayMonth", "ja");
}

/** Names `year` in each era that it falls in, such as "平成31年・令和元年". */
export function formatEraYears(year: number): string {
  const { startDate, endDate } = createYearRange(year);
  return [...new Set([startDate, endDate].map(formatEraYear))].join("・");
}
