import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { Seal } from "@/components/ui/seal";
import { RADIUS, SPACING } from "@/constants/theme";
import { usePrefectureNames } from "@/hooks/shrine/use-prefecture-names";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-theme";
import { useFirstVisitSeal, type EarnedSeal } from "@/hooks/visit-editor/use-first-visit-seal";

const INSCRIPTIONS = { firstShrine: "初参拝", firstPrefecture: "初上陸" };

/** The editor covers this view until its closing transition ends. */
const APPEAR_DELAY_MS = 350;
const STAMP_DURATION_MS = 220;
const VISIBLE_DURATION_MS = 2000;

/** Stamps the seal of a first visit over the current screen. Touches pass through it. */
export function FirstVisitSeal(): ReactElement | null {
  const { seal, hideSeal } = useFirstVisitSeal();
  const [visibleSeal, setVisibleSeal] = useState<EarnedSeal | null>(null);

  useEffect(() => hideSeal, [hideSeal]);
  useEffect(() => {
    if (!seal) return;
    const timers = [
      setTimeout(() => setVisibleSeal(seal), APPEAR_DELAY_MS),
      setTimeout(hideSeal, APPEAR_DELAY_MS + VISIBLE_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [seal, hideSeal]);

  return seal && seal === visibleSeal ? <SealCard seal={seal} /> : null;
}

function SealCard({ seal: { milestone, shrine } }: { seal: EarnedSeal }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { title: shrineName } = useShrineLabels(shrine);
  const prefectureName = usePrefectureNames()(shrine.prefectureCode);
  const message = t(`visit.seal.${milestone}`, { shrineName, prefectureName });
  useAnnouncement(message);

  const progress = useSharedValue(0);
  const stampStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 2 - progress.get() }],
  }));
  useEffect(() => {
    // Reanimated skips the animation when Reduce Motion is on.
    progress.set(withTiming(1, { duration: STAMP_DURATION_MS, easing: Easing.in(Easing.quad) }));
    const timer = setTimeout(() => impactAsync(ImpactFeedbackStyle.Heavy), STAMP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  const cardColors = { backgroundColor: colors.paper, boxShadow: `0 8px 40px ${colors.shadow}` };
  return (
    <Animated.View
      exiting={FadeOut}
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.shadow }]}
    >
      <View style={[styles.card, cardColors, { borderColor: colors.separator }]}>
        <Animated.View style={stampStyle}>
          <Seal inscription={INSCRIPTIONS[milestone]} label={t("shrine.visited")} size={132} />
        </Animated.View>
        <AppText variant="headline" maxFontSizeMultiplier={1.4} style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  card: {
    width: 248,
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card,
  },
  message: { textAlign: "center" },
});
