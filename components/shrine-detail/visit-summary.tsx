import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { PhotoImage } from "@/components/photo/photo-image";
import { ViewerLink } from "@/components/photo/viewer-link";
import { EarlierVisits } from "@/components/shrine-detail/earlier-visits";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { RatingStars } from "@/components/ui/rating-stars";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { formatCalendarDate } from "@/model/calendar-date";
import type { Visit } from "@/model/visit";

const PHOTO_HEIGHT = 80;

type VisitSummaryProps = { shrineId: string; visits: Visit[] };

/** The visit count, the latest rating and the photo strip. `visits` is newest first. */
export function VisitSummary({ shrineId, visits }: VisitSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const router = useRouter();
  const [latestVisit, ...earlierVisits] = visits;
  if (!latestVisit) return null;

  const photos = visits.flatMap((visit) => visit.photos);
  const date = formatCalendarDate(latestVisit.visitDate, "medium", language);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.navigate(`/visit/${latestVisit.id}`)} style={styles.summary}>
        <View style={styles.texts}>
          <View style={styles.countLine}>
            <AppText variant="headline">{t("detail.visitCount", { count: visits.length })}</AppText>
            <RatingStars rating={latestVisit.rating} size={18} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {t("detail.latestVisit", { date })}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      {photos.length > 0 && (
        <FlatList
          horizontal
          data={photos}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
          renderItem={({ item: photo, index }) => (
            <ViewerLink
              scope={{ shrineId }}
              photo={photo}
              label={t("detail.photo", { number: index + 1 })}
            >
              <PhotoImage
                photo={photo}
                style={photo.height > photo.width ? styles.portrait : styles.landscape}
              />
            </ViewerLink>
          )}
        />
      )}
      <EarlierVisits visits={earlierVisits} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
  },
  texts: { flex: 1 },
  countLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  strip: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  portrait: { width: PHOTO_HEIGHT * 0.75, height: PHOTO_HEIGHT, borderRadius: RADIUS.thumbnail },
  landscape: { width: PHOTO_HEIGHT * 1.25, height: PHOTO_HEIGHT, borderRadius: RADIUS.thumbnail },
});
