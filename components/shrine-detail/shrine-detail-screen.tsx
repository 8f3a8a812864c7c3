import { useRouter } from "expo-router";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AboutSection } from "@/components/shrine-detail/about-section";
import { ActionTiles } from "@/components/shrine-detail/action-tiles";
import { DeitySection } from "@/components/shrine-detail/deity-section";
import { ShrineCover, useCoverHeight } from "@/components/shrine-detail/shrine-cover";
import { ShrineFacts } from "@/components/shrine-detail/shrine-facts";
import { ShrineHeading } from "@/components/shrine-detail/shrine-heading";
import { ShrineTopBar } from "@/components/shrine-detail/shrine-top-bar";
import { VisitSummary } from "@/components/shrine-detail/visit-summary";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useShrineActions } from "@/hooks/shrine/use-shrine-actions";
import type { ShrineWithVisits } from "@/hooks/shrine/use-shrine-with-visits";
import { useColors } from "@/hooks/use-theme";
import { selectCoverPhoto } from "@/model/cover-photo";

export function ShrineDetailScreen({ shrine, visits }: ShrineWithVisits): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const actions = useShrineActions(shrine);
  const coverEndOffset = useCoverHeight() - MIN_TOUCH_SIZE - SPACING.lg;
  const [isOverCover, setIsOverCover] = useState(true);
  const coverPhoto = selectCoverPhoto(visits.flatMap((visit) => visit.photos));
  const scrollRef = useRef<ScrollView>(null);

  // A visit recorded from further down the page would otherwise appear out of sight.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [visits.length]);

  return (
    <Screen>
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsOverCover(nativeEvent.contentOffset.y < coverEndOffset)}
      >
        <ShrineCover shrine={shrine} photo={coverPhoto} />
        <View style={styles.content}>
          <ShrineHeading shrine={shrine} />
          {shrine.origin === "unlisted" && (
            <Banner
              icon="information-outline"
              title={t("detail.unlisted.title")}
              message={t("detail.unlisted.message")}
            />
          )}
          <ActionTiles shrine={shrine} actions={actions} />
          <VisitSummary shrineId={shrine.id} visits={visits} />
          <AboutSection shrine={shrine} />
          <DeitySection deities={shrine.deities} />
          <ShrineFacts shrine={shrine} hasMap={coverPhoto !== undefined} />
          <Section title={t("detail.atTheShrine")}>
            <CardGroup>
              <ListRow
                icon="taxi"
                label={t("driverCard.title")}
                onPress={() => router.navigate(`/shrine/${shrine.id}/driver-card`)}
              />
              <ListRow
                icon="hands-pray"
                label={t("guide.title")}
                onPress={() => router.navigate("/guide")}
              />
            </CardGroup>
          </Section>
        </View>
      </ScrollView>
      <ShrineTopBar shrine={shrine} actions={actions} isOverCover={isOverCover} />
      <View
        style={[
          styles.footer,
          { paddingBottom: insets.bottom + SPACING.sm, borderColor: colors.separator },
        ]}
      >
        <Button
          icon="plus"
          label={t("detail.record")}
          onPress={() =>
            router.navigate({ pathname: "/visit-editor", params: { shrineId: shrine.id } })
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SCREEN_MARGIN },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
