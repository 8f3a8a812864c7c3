import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhotoViewer } from "@/components/photo/photo-viewer";
import { RecordScreen } from "@/components/ui/record-screen";
import { usePhotoViewer } from "@/hooks/photo/use-photo-viewer";

type PhotoViewerParams = { photoId?: string; shrineId?: string; visitId?: string };

export default function PhotoViewerRoute(): ReactElement {
  const { photoId = "", shrineId = "", visitId } = useLocalSearchParams<PhotoViewerParams>();
  const { query, actions } = usePhotoViewer(visitId ? { visitId } : { shrineId }, photoId);
  return (
    <RecordScreen isModal query={query}>
      {(position) => <PhotoViewer position={position} actions={actions} />}
    </RecordScreen>
  );
}
