import Constants from "expo-constants";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { BackupSection } from "@/components/account/backup-section";
import { CatalogueSection } from "@/components/settings/catalogue-section";
import { LanguageRow } from "@/components/settings/language-row";
import { AppText } from "@/components/ui/app-text";
import { CardGroup } from "@/components/ui/card";
import { TabHeader } from "@/components/ui/headers";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useDeleteAll } from "@/hooks/settings/use-delete-all";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isConfirming, isDeleting, deleteAll } = useDeleteAll();
  return (
    <Screen>
      <TabHeader title={t("tab.settings")} />
      <ScrollContent>
        <BackupSection />
        <CatalogueSection />
        <Section title={t("settings.general")}>
          <CardGroup>
            <LanguageRow />
            <ListRow
              icon="hands-pray"
              label={t("guide.title")}
              onPress={() => router.navigate("/guide")}
            />
          </CardGroup>
        </Section>
        <Section title={t("settings.yourData")}>
          <CardGroup>
            <ListRow
              icon="export-variant"
              label={t("settings.exportImport")}
              onPress={() => router.navigate("/export-import")}
            />
            <ListRow
              icon="shield-check-outline"
              label={t("privacy.title")}
              onPress={() => router.navigate("/privacy")}
            />
          </CardGroup>
        </Section>
        <CardGroup>
          <ListRow
            isDestructive
            icon="trash-can-outline"
            label={t("deleteAll.action")}
            accessory={isDeleting ? <ActivityIndicator /> : undefined}
            isDisabled={isConfirming || isDeleting}
            onPress={deleteAll}
          />
        </CardGroup>
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
