import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import type { Photo, VisitContent } from "@/model/visit";
import { movePhoto, setTag } from "@/model/visit-draft";

export type PhotoEditing = {
  photos: Photo[];
  photoBeingCropped: Photo | null;
  movePhoto(photo: Photo, targetIndex: number): void;
  removePhoto(photo: Photo): void;
  toggleGoshuin(photo: Photo): void;
  startCrop(photo: Photo): void;
  /** Replaces the photo being cropped, or keeps it when `croppedPhoto` is null. */
  finishCrop(croppedPhoto: Photo | null): void;
};

export function usePhotoEditing(form: UseFormReturn<VisitContent>): PhotoEditing {
  const photos = useWatch({ control: form.control, name: "photos" });
  const [photoBeingCropped, setPhotoBeingCropped] = useState<Photo | null>(null);

  // An import may have appended a photo since the last render, so this reads the form itself.
  function updatePhotos(update: (currentPhotos: Photo[]) => Photo[]): void {
    form.setValue("photos", update(form.getValues("photos")));
  }

  function replacePhoto({ id }: Photo, replacement: Photo): void {
    updatePhotos((current) => current.map((photo) => (photo.id === id ? replacement : photo)));
  }

  return {
    photos,
    photoBeingCropped,
    movePhoto: (photo, targetIndex) =>
      updatePhotos((current) => movePhoto(current, photo, targetIndex)),
    removePhoto: (photo) => updatePhotos((current) => current.filter(({ id }) => id !== photo.id)),
    toggleGoshuin(photo) {
      const isGoshuin = !photo.isGoshuin;
      replacePhoto(photo, { ...photo, isGoshuin });
      if (isGoshuin) form.setValue("tags", setTag(form.getValues("tags"), "goshuin", true));
    },
    startCrop: setPhotoBeingCropped,
    finishCrop(croppedPhoto) {
      if (photoBeingCropped && croppedPhoto) replacePhoto(photoBeingCropped, croppedPhoto);
      setPhotoBeingCropped(null);
    },
  };
}
