import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CardGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { selectDescription } from "@/model/language";
import type { GlossaryEntry } from "@/model/shrine";

const COLLAPSED_DEITY_COUNT = 3;

function DeityRow({ deity }: { deity: GlossaryEntry }): ReactElement {
  const language = useLanguage();
  const description = selectDescription(deity, language);
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <AppText variant="row" isMincho>
          {deity.nameJa}
        </AppText>
        {language === "en" && deity.nameEn !== "" && (
          <AppText variant="label">{deity.nameEn}</AppText>
        )}
      </View>
      {description !== "" && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

export function DeitySection({ deities }: { deities: GlossaryEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (deities.length === 0) return null;

  // The button takes a row too, so it is pointless when it would hide only one deity.
  const isCollapsed = !isExpanded && deities.length > COLLAPSED_DEITY_COUNT + 1;
  const visibleDeities = isCollapsed ? deities.slice(0, COLLAPSED_DEITY_COUNT) : deities;
  return (
    <Section title={t("detail.deities")}>
      <CardGroup>
        {visibleDeities.map((deity, index) => (
          <DeityRow key={index} deity={deity} />
        ))}
        {isCollapsed && (
          <ListRow
            label={t("detail.showAllDeities", { total: deities.length })}
            accessory={<Icon name="chevron-down" color="textSecondary" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  names: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
});
