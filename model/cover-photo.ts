import type { Photo } from "@/model/visit";

/** Prefers a view of the shrine, because a tall goshuin crops badly into a wide frame. */
export function selectCoverPhoto(photos: Photo[]): Photo | undefined {
  const localPhotos = photos.filter((photo) => photo.hasLocalFile);
  return localPhotos.find((photo) => !photo.isGoshuin) ?? localPhotos[0];
}
