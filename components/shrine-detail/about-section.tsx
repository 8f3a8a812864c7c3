import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Section } from "@/components/ui/section";
import { SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { selectDescription, selectName } from "@/model/language";
import type { ShrineDetail } from "@/model/shrine";

/** The shrine's own description or, failing that, what is usual for shrines of its name. */
export function AboutSection({ shrine }: { shrine: ShrineDetail }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const description = selectDescription(shrine, language);
  const { tradition } = shrine;

  if (description !== "") {
    return (
      <Section title={t("detail.about")}>
        <AppText style={styles.text}>{description}</AppText>
      </Section>
    );
  }
  if (!tradition) return null;
  return (
    <Section title={t("detail.aboutTradition", { name: selectName(tradition, language) })}>
      <AppText style={styles.text}>{selectDescription(tradition, language)}</AppText>
      {shrine.deities.length === 0 && (
        <AppText color="textSecondary" style={styles.text}>
          {t("detail.noDeities")}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.xs } });
