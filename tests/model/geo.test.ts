import { calculateDistance, calculateEnclosingBounds, formatDistance } from "@/model/geo";

test("Tokyo Station is 371.7 km from Kyoto Station", () => {
  const tokyo = { lat: 35.6812, lng: 139.7671 };
  const kyoto = { lat: 34.9858, lng: 135.7588 };

  expect(calculateDistance(tokyo, kyoto) / 1000).toBeCloseTo(371.7, 0);
});

test.each([
  [0, "0 m"],
  [419.6, "420 m"],
  [999.4, "999 m"],
  [999.6, "1.0 km"],
  [1250, "1.3 km"],
  [9_560_000, "9,560.0 km"],
])("%d metres reads %s", (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

test("the bounds of one point have an area", () => {
  const { south, west, north, east } = calculateEnclosingBounds([{ lat: 35, lng: 135 }], 500);

  expect(Math.min(north - south, east - west)).toBeGreaterThan(0);
});
