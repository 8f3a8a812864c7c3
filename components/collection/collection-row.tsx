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
import { useLanguage } from "@/hooks/use-language";
import { countRemaining, type CollectionProgress } from "@/model/collection-progress";
import { selectName } from "@/model/language";
import { calculateCompletedFraction } from "@/model/progress";

export function CollectionRow({ collection }: { collection: CollectionProgress }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const name = selectName(collection, useLanguage());
  const { visitedCount: visited, totalCount: total } = collection;
  return (
    <Touchable onPress={() => router.push(`/collection/${collection.id}`)} style={styles.row}>
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="headline" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t("progress.fraction", { visited, total })}
          </AppText>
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
  content: { flex: 1, gap: SPACING.sm },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
