import { uniq } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CompletionMark } from "@/components/collection/completion-mark";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { usePrefectureNames } from "@/hooks/shrine/use-prefecture-names";
import { useLanguage } from "@/hooks/use-language";
import { countRemaining, type CollectionProgress } from "@/model/collection-progress";
import { selectName } from "@/model/language";
import { calculateCompletedFraction } from "@/model/progress";

/** Names the one or two prefectures of the collection's shrines, or counts more of them. */
function useAreaLabel({ shrines }: CollectionProgress): string {
  const { t } = useTranslation();
  const getPrefectureName = usePrefectureNames();
  const codes = uniq(shrines.map((shrine) => shrine.prefectureCode));
  if (codes.length > 2) return t("collection.prefectureCount", { total: codes.length });
  const [first = "", second] = codes.map(getPrefectureName);
  return second ? t("collection.prefecturePair", { first, second }) : first;
}

export function CollectionRow({ collection }: { collection: CollectionProgress }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const name = selectName(collection, useLanguage());
  const areaLabel = useAreaLabel(collection);
  const { visitedCount: visited, totalCount: total } = collection;
  return (
    <Touchable onPress={() => router.navigate(`/collection/${collection.id}`)} style={styles.row}>
      <View style={styles.content}>
        <AppText variant="headline">{name}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary" style={styles.area}>
            {areaLabel}
          </AppText>
          <AppText variant="captionStrong">{t("progress.fraction", { visited, total })}</AppText>
        </View>
        <ProgressBar fraction={calculateCompletedFraction(collection)} />
      </View>
      {countRemaining(collection) === 0 && <CompletionMark completion={collection} sealSize={48} />}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  content: { flex: 1, gap: 2 },
  details: { flexDirection: "row", gap: SPACING.sm, paddingBottom: SPACING.xs },
  area: { flex: 1 },
});
