import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { RADIUS } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

const BAR_HEIGHT = 5;
const GROWTH_DURATION_MS = 450;

type ProgressBarProps = {
  /** Omit it inside a control whose text has the same figures: screen readers then skip the bar. */
  label?: string;
  /** From 0 to 1. */
  fraction: number;
};

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  useEffect(() => {
    // Reanimated skips the animation when Reduce Motion is on.
    percentage.set(withTiming(fraction * 100, { duration: GROWTH_DURATION_MS }));
  }, [fraction, percentage]);

  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.separator }]}
    >
      {fraction > 0 && (
        <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
