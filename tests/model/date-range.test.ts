import { countDays, formatDateRange } from "@/model/date-range";

test.each([
  ["2026-11-21", "2026-11-21", "21 Nov 2026", "2026年11月21日"],
  ["2026-11-21", "2026-11-23", "21 – 23 Nov 2026", "2026年11月21日〜23日"],
  ["2026-11-21", "2026-12-02", "21 Nov – 2 Dec 2026", "2026年11月21日〜12月2日"],
  ["2026-12-31", "2027-01-01", "31 Dec 2026 – 1 Jan 2027", "2026年12月31日〜2027年1月1日"],
])("%s to %s reads %s and %s", (startDate, endDate, english, japanese) => {
  expect(formatDateRange({ startDate, endDate }, "en")).toBe(english);
  expect(formatDateRange({ startDate, endDate }, "ja")).toBe(japanese);
});

test("a day count includes both ends and a leap day", () => {
  expect(countDays({ startDate: "2024-02-28", endDate: "2024-03-01" })).toBe(3);
});
