import { useState, type Dispatch, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CropFrame } from "@/components/photo/crop-frame";
import { PhotoImage } from "@/components/photo/photo-image";
import { PHOTO_COLORS, SPACING } from "@/constants/theme";
import type { Size } from "@/model/crop-geometry";
import type { CropAction, CropState } from "@/model/crop-state";
import type { Photo } from "@/model/visit";

/** Keeps the handles inside the canvas and away from the system's edge gestures. */
const CANVAS_PADDING = SPACING.xxl;

type CropCanvasProps = { photo: Photo; state: CropState; dispatch: Dispatch<CropAction> };

export function CropCanvas({ photo, state, dispatch }: CropCanvasProps): ReactElement {
  const [canvas, setCanvas] = useState<Size>({ width: 0, height: 0 });
  const { bounds, crop, rotationDegrees } = state;
  const pointsPerPixel = Math.min(
    (canvas.width - 2 * CANVAS_PADDING) / bounds.width,
    (canvas.height - 2 * CANVAS_PADDING) / bounds.height,
  );
  const origin = {
    x: (canvas.width - bounds.width * pointsPerPixel) / 2,
    y: (canvas.height - bounds.height * pointsPerPixel) / 2,
  };
  const imageStyle = {
    width: photo.width * pointsPerPixel,
    height: photo.height * pointsPerPixel,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };

  return (
    <View
      testID="crop-canvas"
      onLayout={({ nativeEvent }) => setCanvas(nativeEvent.layout)}
      style={styles.canvas}
    >
      {pointsPerPixel > 0 && (
        <>
          <PhotoImage photo={photo} resolution="full" style={[styles.image, imageStyle]} />
          <CropFrame
            crop={crop}
            origin={origin}
            pointsPerPixel={pointsPerPixel}
            dispatch={dispatch}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: PHOTO_COLORS.backdrop,
  },
  // Before its rotation the image may be larger than the canvas, and must not shrink to it.
  image: { position: "absolute" },
});
