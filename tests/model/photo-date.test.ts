import { findSuggestedDate, parseExifDateTime } from "@/model/photo-date";
import type { Photo } from "@/model/visit";

function createPhoto(takenAt: string | null): Photo {
  return { id: "photo", width: 4, height: 3, takenAt, isGoshuin: false, hasLocalFile: true };
}

test("an EXIF date becomes a local time with no zone", () => {
  expect(parseExifDateTime("2024:05:16 23:52:38")).toBe("2024-05-16T23:52:38");
});

test.each([
  null,
  "",
  "0000:00:00 00:00:00",
  "    :  :     :  :  ",
  "2023:02:29 10:00:00",
  "2024:05:16 25:00:00",
  "0001:01:01 00:00:00",
])("the EXIF date %p is unknown", (exifDateTime) => {
  expect(parseExifDateTime(exifDateTime)).toBeNull();
});

test("the suggestion skips undated, excluded and future photos", () => {
  const photos = [null, "2026-01-03T09:00:00", "2030-01-01T09:00:00", "2025-11-23T09:00:00"];

  expect(findSuggestedDate(photos.map(createPhoto), ["2026-01-03"], "2026-06-15")).toBe(
    "2025-11-23",
  );
});
