import { useMutation } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useReducer, type Dispatch } from "react";

import { getPhotoErrorCause } from "@/hooks/photo/photo-error-cause";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import { roundCrop } from "@/model/crop-geometry";
import {
  createCropState,
  isImageUnchanged,
  reduceCropState,
  type CropAction,
  type CropState,
} from "@/model/crop-state";
import type { Photo } from "@/model/visit";
import { createPhoto, getPhotoFileName, type PhotoFileErrorCause } from "@/store/photo-files";

type PhotoCrop = {
  state: CropState;
  dispatch: Dispatch<CropAction>;
  isApplying: boolean;
  failureCause: PhotoFileErrorCause | null;
  applyCrop(): void;
};

/** `onFinish` gets the new photo, or null when the crop leaves `photo` as it is. */
export function usePhotoCrop(photo: Photo, onFinish: (cropped: Photo | null) => void): PhotoCrop {
  const { store } = useRuntime();
  const [state, dispatch] = useReducer(reduceCropState, photo, createCropState);

  const cropping = useMutation({
    mutationFn: async (): Promise<Photo | null> => {
      if (isImageUnchanged(state)) return null;
      const sourceUri = store.photoDirectory.getUri(getPhotoFileName(photo.id));
      const cropped = await createPhoto(store, sourceUri, {
        takenAt: photo.takenAt,
        rotationDegrees: state.rotationDegrees,
        crop: roundCrop(state.crop, state.bounds),
      });
      return { ...cropped, isGoshuin: photo.isGoshuin };
    },
    onSuccess: (cropped) => onFinish(cropped),
    // The screen shows `failureCause` in place of the default dialog.
    onError: noop,
  });

  return {
    state,
    dispatch,
    isApplying: cropping.isPending,
    failureCause: cropping.error && getPhotoErrorCause(cropping.error),
    applyCrop: cropping.mutate,
  };
}
