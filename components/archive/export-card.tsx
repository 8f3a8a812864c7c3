import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { SPACING } from "@/constants/theme";
import { RECORD_KINDS, type RecordKind } from "@/model/archive/import-summary";
import type { UserDataCounts } from "@/store/user-data";

type ExportCardProps = { counts: UserDataCounts; onExport(): void };

export function ExportCard({ counts, onExport }: ExportCardProps): ReactElement {
  const { t } = useTranslation();
  const countsByKind: Record<RecordKind, number> = {
    visits: counts.visitCount,
    photos: counts.photoCount,
    savedShrines: counts.savedShrineCount,
    customShrines: counts.customShrineCount,
  };
  return (
    <Card>
      <View style={styles.figures}>
        {RECORD_KINDS.filter((kind) => countsByKind[kind] > 0).map((kind) => (
          <Figure key={kind} value={countsByKind[kind]} caption={t(`archive.kind.${kind}`)} />
        ))}
      </View>
      <AppText color="textSecondary">{t("archive.export.description")}</AppText>
      <Button icon="export-variant" label={t("archive.export.action")} onPress={onExport} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xxl, rowGap: SPACING.sm },
});
