import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

const FOLD_DEGREES = 30;

/** In page widths: the viewer's distance, and the distance between folded pages' centres. */
const PERSPECTIVE = 2.5;
const FOLDED_PITCH = 0.925;

type FoldingPageProps = {
  index: number;
  isCurrent: boolean;
  /** The index at the middle of the screen; fractional while the book moves. */
  position: SharedValue<number>;
  slotWidth: number;
  pageWidth: number;
  children: ReactNode;
};

/** Takes a screen-wide slot of a paging list, and draws its page hinged to the neighbouring ones. */
export function FoldingPage(props: FoldingPageProps): ReactElement {
  const { index, isCurrent, position, slotWidth, pageWidth, children } = props;
  const colors = useColors();

  const foldStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    const fold = clamp(offset, -1, 1);
    return {
      // The translation comes first so that the perspective applies around the page's own centre.
      transform: [
        { translateX: offset * (pageWidth * FOLDED_PITCH - slotWidth) },
        { perspective: pageWidth * PERSPECTIVE },
        { rotateY: `${-fold * FOLD_DEGREES}deg` },
      ],
    };
  });
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(index - position.get())),
  }));

  return (
    <View
      aria-hidden={!isCurrent}
      style={[styles.slot, { width: slotWidth, pointerEvents: isCurrent ? "auto" : "none" }]}
    >
      <Animated.View style={foldStyle}>
        {children}
        <Animated.View style={[styles.shade, { backgroundColor: colors.shadow }, shadeStyle]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: "absolute", inset: 0, borderRadius: SPACING.xs, pointerEvents: "none" },
  slot: { alignItems: "center", paddingVertical: SPACING.lg },
});
