import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AreaProgress } from "@/components/progress/area-progress";
import { CompletionSummary } from "@/components/progress/completion-summary";
import { Badge } from "@/components/ui/badge";
import { Card, CardGroup } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { Icon } from "@/components/ui/icon";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { selectName } from "@/model/language";
import { formatCompletionRate, type RegionProgress } from "@/model/progress";

export function RegionScreen({ region }: { region: RegionProgress }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const name = selectName(region, useLanguage());
  return (
    <Screen>
      <StackHeader title={name} />
      <ScrollContent>
        <Card>
          <CompletionSummary label={name} completion={region}>
            <Badge label={formatCompletionRate(region)} />
          </CompletionSummary>
        </Card>
        <Section title={t("progress.prefectureHeading")}>
          <CardGroup>
            {region.prefectures.map((prefecture) => (
              <Touchable
                key={prefecture.code}
                style={styles.row}
                onPress={() =>
                  router.dismissTo({
                    pathname: "/list",
                    params: { prefectureCode: prefecture.code },
                  })
                }
              >
                <AreaProgress area={prefecture} />
                <Icon name="chevron-right" color="textSecondary" />
              </Touchable>
            ))}
          </CardGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
});
