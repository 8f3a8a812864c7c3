import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { getPhotoErrorCause } from "@/hooks/photo/photo-error-cause";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import type { DraftAutosave } from "@/hooks/visit-editor/use-draft-autosave";
import {
  usePhotoPermissions,
  type PhotoPermissions,
} from "@/hooks/visit-editor/use-photo-permissions";
import { parseExifDateTime } from "@/model/photo-date";
import { MAX_PHOTO_COUNT, type VisitContent } from "@/model/visit";
import type { PhotoSource, PickedImage } from "@/platform/file-services";
import { useServices } from "@/platform/services-context";
import { createPhoto, releasePhotoFiles, type PhotoFileErrorCause } from "@/store/photo-files";

type ImportProgress = { completedCount: number; totalCount: number };

type ImportFailure = { cause: PhotoFileErrorCause | "pickerFailed"; count: number };

export type PhotoImport = Omit<PhotoPermissions, "requestAccess"> & {
  isBusy: boolean;
  progress: ImportProgress | null;
  failure: ImportFailure | null;
  addPhotos(source: PhotoSource): void;
  dismissFailure(): void;
};

/** Appends picked images to the form's photos. `isRestored` also recovers an interrupted pick. */
export function usePhotoImport(
  form: UseFormReturn<VisitContent>,
  autosave: DraftAutosave,
  isRestored: boolean,
): PhotoImport {
  const { store } = useRuntime();
  const { imagePicker } = useServices();
  const { requestAccess, ...sources } = usePhotoPermissions();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const isMounted = useRef(false);

  function countFreeSlots(): number {
    return Math.max(0, MAX_PHOTO_COUNT - form.getValues("photos").length);
  }

  async function importImage({ uri, exifDateTime }: PickedImage): Promise<void> {
    const photo = await createPhoto(store, uri, { takenAt: parseExifDateTime(exifDateTime) });
    if (isMounted.current) form.setValue("photos", [...form.getValues("photos"), photo]);
    else await releasePhotoFiles(store, [photo.id]);
  }

  async function importImages(images: PickedImage[]): Promise<void> {
    const causes: PhotoFileErrorCause[] = [];
    for (const [completedCount, image] of images.entries()) {
      if (!isMounted.current) return;
      setProgress({ completedCount, totalCount: images.length });
      await importImage(image).catch((error: unknown) => causes.push(getPhotoErrorCause(error)));
    }
    if (causes.length === 0) return;
    const cause = causes.includes("diskFull") ? "diskFull" : "unreadable";
    setFailure({ cause, count: causes.length });
  }

  async function pickImages(source: PhotoSource): Promise<PickedImage[]> {
    if (countFreeSlots() === 0 || !(await requestAccess(source))) return [];
    // Android may terminate the app while the picker or camera is in front.
    return autosave.runWithStoredDraft(() => imagePicker.pickImages(source, countFreeSlots()));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async (source: PhotoSource | "interruptedPick") => {
      const images =
        source === "interruptedPick"
          ? await imagePicker.getInterruptedImages()
          : await pickImages(source);
      await importImages(images.slice(0, countFreeSlots()));
    },
    onMutate: () => setFailure(null),
    onError: () => setFailure({ cause: "pickerFailed", count: 1 }),
    onSettled: () => setProgress(null),
  });

  useEffect(() => {
    isMounted.current = true;
    if (isRestored) mutate("interruptedPick");
    return () => {
      isMounted.current = false;
    };
  }, [isRestored, mutate]);

  return {
    ...sources,
    isBusy: isPending,
    progress,
    failure,
    addPhotos: mutate,
    dismissFailure: () => setFailure(null),
  };
}
