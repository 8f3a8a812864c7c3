import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useStoreQuery, type QueryState } from "@/hooks/use-store-query";
import type { AlbumPhoto } from "@/model/album";
import type { Photo } from "@/model/visit";
import { useServices } from "@/platform/services-context";
import { listAlbumPhotos, type AlbumScope } from "@/store/album";
import { getPhotoFileName } from "@/store/photo-files";
import { setPhotoGoshuin } from "@/store/visits";

export type ViewerPosition = { photos: AlbumPhoto[]; index: number; photo: AlbumPhoto };

export type PhotoViewerActions = {
  selectPhoto(photoId: string): void;
  sharePhoto(photo: Photo): void;
  toggleGoshuin(photo: Photo): void;
};

type PhotoViewer = { query: QueryState<ViewerPosition | null>; actions: PhotoViewerActions };

function findPosition(photos: AlbumPhoto[], photoId: string): ViewerPosition | null {
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  return photo ? { photos, index, photo } : null;
}

export function usePhotoViewer(scope: AlbumScope, initialPhotoId: string): PhotoViewer {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { documents, dialogs } = useServices();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const { data, isError, refetch } = useStoreQuery(
    ["albumPhotos", scope],
    (reader) => listAlbumPhotos(reader, scope),
    // A list cached by an earlier viewer may lack `initialPhotoId`.
    { keepsPreviousData: true },
  );

  const sharing = useMutation({
    mutationFn: ({ id }: Photo) =>
      documents.shareFile(store.photoDirectory.getUri(getPhotoFileName(id)), "image/jpeg"),
    onError: () =>
      dialogs.showDialog({
        title: t("photo.viewer.shareFailed"),
        cancelLabel: t("common.ok"),
        actions: [],
      }),
  });
  const marking = useMutation({
    mutationFn: ({ id, isGoshuin }: Photo) => setPhotoGoshuin(store, id, !isGoshuin),
  });

  return {
    query: { data: data && findPosition(data, photoId), isError, refetch },
    actions: { selectPhoto: setPhotoId, sharePhoto: sharing.mutate, toggleGoshuin: marking.mutate },
  };
}
