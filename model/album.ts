import { chunk, groupBy } from "es-toolkit";

import type { CalendarDate, Photo } from "@/model/visit";

export type AlbumPhoto = Photo & { shrineId: string; visitDate: CalendarDate };

export type AlbumRow = { key: string; visitDate: CalendarDate } & (
  { kind: "date" } | { kind: "photos"; photos: AlbumPhoto[]; firstIndex: number }
);

/** Returns a heading for each date, followed by that date's photos in rows of `columnCount`. */
export function arrangeAlbumRows(photos: AlbumPhoto[], columnCount: number): AlbumRow[] {
  const photosByDate = groupBy(photos, (photo) => photo.visitDate);
  return Object.entries(photosByDate).flatMap(([visitDate, datePhotos]): AlbumRow[] => [
    { kind: "date", key: visitDate, visitDate },
    ...chunk(datePhotos, columnCount).map((rowPhotos, rowIndex): AlbumRow => ({
      kind: "photos",
      key: `${visitDate}/${rowIndex}`,
      visitDate,
      photos: rowPhotos,
      firstIndex: rowIndex * columnCount,
    })),
  ]);
}
