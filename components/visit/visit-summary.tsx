import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { RatingStars } from "@/components/ui/rating-stars";
import { Seal } from "@/components/ui/seal";
import { SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useLanguage } from "@/hooks/use-language";
import { formatCalendarDate } from "@/model/calendar-date";
import type { Visit } from "@/model/visit";

/** The date, rating and tags of a visit, beside a seal. */
export function VisitSummary({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="title" isMincho maxFontSizeMultiplier={1.3}>
        {formatCalendarDate(visit.visitDate, "full", language)}
      </AppText>
      <View style={styles.line}>
        <View style={styles.facts}>
          <RatingStars rating={visit.rating} size={24} />
          {visit.tags.length > 0 && (
            <View style={styles.tags}>
              {visit.tags.map((tag) => (
                <Badge key={tag} label={t(`tag.${tag}`)} />
              ))}
            </View>
          )}
        </View>
        {!isTextLarge && <Seal inscription="奉拝" label={t("shrine.visited")} size={64} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, padding: SPACING.lg },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  facts: { flex: 1, alignItems: "flex-start", gap: SPACING.sm },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
