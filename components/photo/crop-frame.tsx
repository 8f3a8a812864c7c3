import type { Dispatch, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { MIN_TOUCH_SIZE, PHOTO_COLORS, RADIUS } from "@/constants/theme";
import type { Corner, Point, Rectangle } from "@/model/crop-geometry";
import type { CropAction } from "@/model/crop-state";

const CORNERS: Record<string, Corner> = {
  "top-left": { x: -1, y: -1 },
  "top-right": { x: 1, y: -1 },
  "bottom-left": { x: -1, y: 1 },
  "bottom-right": { x: 1, y: 1 },
};

const SCALE_STEP = 1.1;
const KNOB_SIZE = 18;

type CropFrameProps = {
  /** In pixels of the image. */
  crop: Rectangle;
  /** The image's top left corner in the parent view, in points. */
  origin: Point;
  pointsPerPixel: number;
  dispatch: Dispatch<CropAction>;
};

type FrameLayout = { left: number; top: number; width: number; height: number };

/** Dims the parent outside the frame. A spread `boxShadow` would not draw before Android 9. */
function OutsideScrim({ left, top, width, height }: FrameLayout): ReactElement {
  return (
    <>
      <View style={[styles.scrim, { left: 0, right: 0, top: 0, height: top }]} />
      <View style={[styles.scrim, { left: 0, right: 0, top: top + height, bottom: 0 }]} />
      <View style={[styles.scrim, { left: 0, width: left, top, height }]} />
      <View style={[styles.scrim, { left: left + width, right: 0, top, height }]} />
    </>
  );
}

/** The frame moves when dragged, and its corners resize it. A screen reader scales it. */
export function CropFrame({
  crop,
  origin,
  pointsPerPixel,
  dispatch,
}: CropFrameProps): ReactElement {
  const { t } = useTranslation();
  // Whole points leave no seam between the scrims.
  const frame = {
    left: Math.round(origin.x + crop.x * pointsPerPixel),
    top: Math.round(origin.y + crop.y * pointsPerPixel),
    width: Math.round(crop.width * pointsPerPixel),
    height: Math.round(crop.height * pointsPerPixel),
  };

  function createDrag(corner?: Corner): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => dispatch({ type: "startDrag" }))
      .onUpdate(({ translationX, translationY }) => {
        const offset = { x: translationX / pointsPerPixel, y: translationY / pointsPerPixel };
        dispatch({ type: "drag", offset, corner });
      });
  }

  return (
    <>
      <OutsideScrim {...frame} />
      <GestureDetector gesture={createDrag()}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t("photo.crop.area")}
          aria-valuenow={Math.round(crop.width)}
          aria-valuetext={t("photo.crop.areaValue", {
            width: Math.round(crop.width),
            height: Math.round(crop.height),
          })}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const factor = nativeEvent.actionName === "increment" ? SCALE_STEP : 1 / SCALE_STEP;
            dispatch({ type: "scale", factor });
          }}
          style={[styles.frame, frame]}
        >
          <View style={[styles.guide, styles.verticalGuides]} />
          <View style={[styles.guide, styles.horizontalGuides]} />
        </View>
      </GestureDetector>
      {Object.entries(CORNERS).map(([name, corner]) => (
        <GestureDetector key={name} gesture={createDrag(corner)}>
          <View
            testID={`crop-${name}`}
            style={[
              styles.handle,
              {
                left: frame.left + (corner.x > 0 ? frame.width : 0) - MIN_TOUCH_SIZE / 2,
                top: frame.top + (corner.y > 0 ? frame.height : 0) - MIN_TOUCH_SIZE / 2,
              },
            ]}
          >
            <View style={styles.knob} />
          </View>
        </GestureDetector>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", backgroundColor: PHOTO_COLORS.scrim, pointerEvents: "none" },
  frame: { position: "absolute", borderWidth: 1.5, borderColor: PHOTO_COLORS.foreground },
  guide: { position: "absolute", borderColor: PHOTO_COLORS.foreground, opacity: 0.5 },
  verticalGuides: {
    top: 0,
    bottom: 0,
    left: "33.3%",
    right: "33.3%",
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  horizontalGuides: {
    left: 0,
    right: 0,
    top: "33.3%",
    bottom: "33.3%",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  handle: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: PHOTO_COLORS.foreground,
    boxShadow: `0 1px 4px ${PHOTO_COLORS.scrim}`,
  },
});
