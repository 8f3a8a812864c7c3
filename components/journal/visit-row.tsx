import { LinearGradient } from "expo-linear-gradient";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoImage } from "@/components/photo/photo-image";
import { OriginBadge } from "@/components/shrine/shrine-badges";
import { ShrineName } from "@/components/shrine/shrine-name";
import { AppText } from "@/components/ui/app-text";
import { RatingStars } from "@/components/ui/rating-stars";
import { ToriiIcon } from "@/components/ui/torii-icon";
import { Touchable } from "@/components/ui/touchable";
import { SyncFailureIcon } from "@/components/visit/sync-failure-icon";
import { SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useLanguage } from "@/hooks/use-language";
import { useColors } from "@/hooks/use-theme";
import { formatCalendarDate } from "@/model/calendar-date";
import { selectCoverPhoto } from "@/model/cover-photo";
import type { TimelineEntry } from "@/model/timeline";
import type { Photo, VisitTag } from "@/model/visit";

function FadingPhoto({ photo }: { photo: Photo }): ReactElement {
  const { card } = useColors();
  return (
    <>
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[card, `${card}66`, `${card}00`]}
        locations={[0, 0.28, 0.55]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

/** A column beside the text and never under it, so that no photo lowers the text's contrast. */
function RowCover({ photo }: { photo: Photo | undefined }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View aria-hidden style={[styles.cover, isTextLarge && styles.narrowCover]}>
      {photo && !photo.isGoshuin ? (
        <FadingPhoto photo={photo} />
      ) : (
        <View style={styles.inset}>
          {photo ? (
            // Cropped to the row, neighbouring goshuin would read as one line of calligraphy.
            <PhotoImage photo={photo} contentFit="contain" style={styles.goshuin} />
          ) : (
            <ToriiIcon size={isTextLarge ? 48 : 80} color="accentTint" />
          )}
        </View>
      )}
    </View>
  );
}

/** Each tag is a text of its own, because Japanese text would otherwise wrap inside a word. */
function TagList({ tags }: { tags: VisitTag[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tags}>
      {tags.map((tag, index) => (
        <AppText key={tag} variant="caption" color="textSecondary">
          {t(`tag.${tag}`)}
          {index < tags.length - 1 && " ·"}
        </AppText>
      ))}
    </View>
  );
}

type VisitRowProps = { entry: TimelineEntry; showsNotes: boolean };

export function VisitRow({ entry: { visit, shrine }, showsNotes }: VisitRowProps): ReactElement {
  const router = useRouter();
  const isTextLarge = useIsTextLarge();
  const language = useLanguage();
  return (
    <Touchable onPress={() => router.navigate(`/visit/${visit.id}`)} style={styles.row}>
      <View style={styles.texts}>
        <ShrineName
          shrine={shrine}
          detail={formatCalendarDate(visit.visitDate, "dayMonth", language)}
        />
        <View style={styles.facts}>
          <RatingStars rating={visit.rating} size={isTextLarge ? 24 : 16} />
          <SyncFailureIcon syncState={visit.syncState} />
          <TagList tags={visit.tags} />
        </View>
        {showsNotes && visit.notes !== "" && (
          <AppText variant="caption" numberOfLines={2}>
            {visit.notes}
          </AppText>
        )}
        {shrine.origin !== "catalogue" && (
          <View style={styles.badge}>
            <OriginBadge origin={shrine.origin} />
          </View>
        )}
      </View>
      <RowCover photo={selectCoverPhoto(visit.photos) ?? visit.photos[0]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 112, flexDirection: "row" },
  texts: {
    flex: 1,
    justifyContent: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  badge: { alignItems: "flex-start" },
  tags: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs },
  cover: { width: "44%", justifyContent: "center" },
  narrowCover: { width: "24%" },
  inset: { alignItems: "flex-end", paddingRight: "16%" },
  goshuin: { width: 80, maxWidth: "100%", height: 96 },
});
