import { PREFECTURE_OUTLINES } from "@/constants/prefecture-outlines";
import { calculateProgress, formatCompletionRate } from "@/model/progress";

test.each([
  [0, 0, "0.0%"],
  [1, 50, "2.0%"],
  [1, 3, "33.3%"],
  [2, 3, "66.7%"],
  [23, 80, "28.8%"],
  [7, 7, "100.0%"],
])("%d of %d is %s", (visitedCount, totalCount, expected) => {
  expect(formatCompletionRate({ visitedCount, totalCount })).toBe(expected);
});

test("a region's rate uses the sums over its prefectures, not the mean of their rates", () => {
  const names = { nameEn: "", nameJa: "" };
  const { regions } = calculateProgress(
    [{ ...names, id: "kinki", order: 1 }],
    [
      { ...names, code: 26, regionId: "kinki", shrineTotal: 1 },
      { ...names, code: 27, regionId: "kinki", shrineTotal: 99 },
    ],
    [{ prefectureCode: 26, listedCount: 1, shrineCount: 1 }],
  );

  expect(regions.map(formatCompletionRate)).toEqual(["1.0%"]);
});

test("each of the 47 prefectures has one outline", () => {
  const codes = PREFECTURE_OUTLINES.map((outline) => outline.code).sort((a, b) => a - b);

  expect(codes).toEqual(Array.from({ length: 47 }, (_, index) => index + 1));
});
