import type { Photo, VisitContent } from "@/model/visit";
import { createVisitSchema } from "@/model/visit-validation";

const TODAY = "2026-12-31";
const CONTENT: VisitContent = { visitDate: TODAY, rating: 4, notes: "", tags: [], photos: [] };

function createPhotos(count: number): Photo[] {
  const photo = { width: 4, height: 3, takenAt: null, isGoshuin: false, hasLocalFile: true };
  return Array.from({ length: count }, (_, index) => ({ ...photo, id: String(index) }));
}

function parseEdit(changes: Partial<VisitContent>, initial: Partial<VisitContent> = {}) {
  const initialContent = { ...CONTENT, ...initial };
  return createVisitSchema(initialContent, () => TODAY).safeParse({
    ...initialContent,
    ...changes,
  });
}

test.each<[string, Partial<VisitContent>]>([
  ["the earliest date", { visitDate: "1900-01-01" }],
  ["a leap day", { visitDate: "2024-02-29" }],
  ["2,000 code points outside the basic plane", { notes: "𠮷".repeat(2000) }],
  ["20 photos", { photos: createPhotos(20) }],
])("accepts %s", (_, changes) => {
  expect(parseEdit(changes).success).toBe(true);
});

test.each<[string, Partial<VisitContent>]>([
  ["dateInFuture", { visitDate: "2027-01-01" }],
  ["dateTooEarly", { visitDate: "1899-12-31" }],
  ["dateInvalid", { visitDate: "2025-02-29" }],
  ["ratingRequired", { rating: 0 }],
  ["notesTooLong", { notes: "a".repeat(2001) }],
  ["tooManyPhotos", { photos: createPhotos(21) }],
])("reports %s", (code, changes) => {
  expect(parseEdit(changes).error?.issues.map((issue) => issue.message)).toEqual([code]);
});

test("an unchanged date from a later time zone is not in the future", () => {
  expect(parseEdit({ notes: "Honolulu" }, { visitDate: "2027-01-01" }).success).toBe(true);
});

test("a visit whose photos merged past the limit stays editable", () => {
  expect(parseEdit({ rating: 5 }, { photos: createPhotos(23) }).success).toBe(true);
});

test("notes lose surrounding white space", () => {
  expect(parseEdit({ notes: "　大吉\n" }).data?.notes).toBe("大吉");
});
