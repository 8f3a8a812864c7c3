import { useRef, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";

import { PhotoImage } from "@/components/photo/photo-image";
import type { Photo } from "@/model/visit";

const MAX_SCALE = 4;

/** A pinch that ends just above the fitted size must not lock the pager. */
const MIN_ZOOMED_SCALE = 1.02;

type ZoomablePhotoProps = {
  photo: Photo;
  /** While false, the photo leaves one-finger drags to the pager. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  onTap(): void;
};

export function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
  const { photo, isZoomed, onZoomChange, onTap } = props;
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());
  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      panEnabled={isZoomed}
      onTap={onTap}
      onPinchStart={() => onZoomChange(true)}
      onGestureEnd={() => onZoomChange((zoomRef.current?.getState().scale ?? 1) > MIN_ZOOMED_SCALE)}
    >
      <PhotoImage isZoomable photo={photo} resolution="full" contentFit="contain" style={size} />
    </ResumableZoom>
  );
}
