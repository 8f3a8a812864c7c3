import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoImage } from "@/components/photo/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { CardSegment } from "@/components/ui/card";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useJourneyLabels } from "@/hooks/journal/use-journey-labels";
import { useLanguage } from "@/hooks/use-language";
import { selectJourneyPhotos, type Journey } from "@/model/journey";
import { selectShrineTitle } from "@/model/shrine-labels";

const COLLAGE_PHOTO_COUNT = 3;

type JourneyProps = { journey: Journey };

function PhotoCollage({ journey }: JourneyProps): ReactElement | null {
  const [leadPhoto, ...otherPhotos] = selectJourneyPhotos(journey, COLLAGE_PHOTO_COUNT);
  if (!leadPhoto) return null;
  return (
    <View aria-hidden style={styles.collage}>
      <PhotoImage photo={leadPhoto} style={styles.leadPhoto} />
      {otherPhotos.length > 0 && (
        <View style={styles.photoColumn}>
          {otherPhotos.map((photo) => (
            <PhotoImage key={photo.id} photo={photo} style={styles.otherPhoto} />
          ))}
        </View>
      )}
    </View>
  );
}

export function JourneyCard({ journey }: JourneyProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const labels = useJourneyLabels(journey);
  const shrineNames = journey.firstEntries.map(({ shrine }) => selectShrineTitle(shrine, language));
  return (
    <Touchable onPress={() => router.navigate(`/journey/${journey.startDate}`)}>
      <CardSegment isFirst isLast>
        <PhotoCollage journey={journey} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="headline" style={styles.title}>
              {labels.title}
            </AppText>
            <Badge label={labels.totals} />
          </View>
          <AppText variant="caption">{labels.dates}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isMincho={language === "ja"}
            numberOfLines={1}
          >
            {[...new Set(shrineNames)].join(t("journey.nameSeparator"))}
          </AppText>
        </View>
      </CardSegment>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  collage: { height: 148, flexDirection: "row", gap: 2 },
  leadPhoto: { flex: 2 },
  photoColumn: { flex: 1, gap: 2 },
  otherPhoto: { flex: 1 },
  texts: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
