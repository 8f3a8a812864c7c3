import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card, CardGroup } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

const CHAPTERS = [
  { id: "worship", stepIds: ["gate", "basin", "offering", "prayer"] },
  { id: "goshuin", stepIds: ["office", "book", "fee"] },
] as const;

type StepProps = { number: number; title: string; text: string };

function Step({ number, title, text }: StepProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.step}>
      <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
        <AppText variant="row" color="accent" isMincho allowFontScaling={false}>
          {number}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="headline">{title}</AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("guide.title")} />
      <ScrollContent>
        <AppText style={styles.introduction}>{t("guide.introduction")}</AppText>
        {CHAPTERS.map((chapter) => (
          <Section key={chapter.id} title={t(`guide.${chapter.id}`)}>
            <CardGroup>
              {chapter.stepIds.map((id, index) => (
                <Step
                  key={id}
                  number={index + 1}
                  title={t(`guide.${id}.title`)}
                  text={t(`guide.${id}.text`)}
                />
              ))}
            </CardGroup>
          </Section>
        ))}
        <Section title={t("guide.phrase.heading")}>
          <Card>
            <AppText variant="title" color="accent" isMincho style={styles.centered}>
              {t("guide.phrase.text")}
            </AppText>
            <AppText color="textSecondary" style={styles.centered}>
              {t("guide.phrase.note")}
            </AppText>
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  step: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg },
  number: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  texts: { flex: 1, gap: SPACING.xs, paddingTop: SPACING.xs },
  centered: { textAlign: "center" },
});
