import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ArticleRow, ArticleScreen } from "@/components/ui/article";
import { Card, CardGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";

const CHAPTERS = [
  { id: "worship", stepIds: ["gate", "basin", "offering", "prayer"] },
  { id: "goshuin", stepIds: ["office", "book", "fee"] },
] as const;

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ArticleScreen title={t("guide.title")} introduction={t("guide.introduction")}>
      {CHAPTERS.map((chapter) => (
        <Section key={chapter.id} title={t(`guide.${chapter.id}`)}>
          <CardGroup>
            {chapter.stepIds.map((id, index) => (
              <ArticleRow
                key={id}
                marker={
                  <AppText variant="row" color="accent" isMincho allowFontScaling={false}>
                    {index + 1}
                  </AppText>
                }
                title={t(`guide.${id}.title`)}
                text={t(`guide.${id}.text`)}
              />
            ))}
          </CardGroup>
        </Section>
      ))}
      <Section title={t("guide.phrase.heading")}>
        <Card>
          <AppText
            accessibilityLanguage="ja"
            variant="title"
            color="accent"
            isMincho
            maxFontSizeMultiplier={1.4}
            style={styles.centered}
          >
            {t("guide.phrase.text")}
          </AppText>
          <AppText color="textSecondary" style={styles.centered}>
            {t("guide.phrase.note")}
          </AppText>
        </Card>
      </Section>
    </ArticleScreen>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
