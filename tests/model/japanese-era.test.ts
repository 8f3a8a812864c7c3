import { formatEraDate, formatEraYears } from "@/model/japanese-era";

test.each([
  ["1900-01-01", "明治33年1月1日"],
  ["1912-07-29", "明治45年7月29日"],
  ["1912-07-30", "大正元年7月30日"],
  ["1926-12-24", "大正15年12月24日"],
  ["1926-12-25", "昭和元年12月25日"],
  ["1927-01-01", "昭和2年1月1日"],
  ["1989-01-07", "昭和64年1月7日"],
  ["1989-01-08", "平成元年1月8日"],
  ["2019-04-30", "平成31年4月30日"],
  ["2019-05-01", "令和元年5月1日"],
  ["2019-12-31", "令和元年12月31日"],
  ["2027-01-03", "令和9年1月3日"],
])("%s is %s", (date, expected) => {
  expect(formatEraDate(date)).toBe(expected);
});

test.each([
  [2026, "令和8年"],
  [2019, "平成31年・令和元年"],
])("the year %i is named %s", (year, expected) => {
  expect(formatEraYears(year)).toBe(expected);
});
