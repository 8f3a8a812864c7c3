import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CatalogueProgress } from "@/components/shrine/catalogue-progress";
import { CardGroup } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SPACING } from "@/constants/theme";
import { useCatalogueSettings } from "@/hooks/settings/use-catalogue-settings";
import { useAnnouncement } from "@/hooks/use-announcement";

export function CatalogueSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const catalogue = useCatalogueSettings();
  useAnnouncement(catalogue.outcome);
  return (
    <Section title={t("settings.catalogue")} detail={catalogue.version}>
      <CardGroup>
        <View>
          <ListRow
            icon="update"
            label={t("settings.checkForUpdate")}
            description={catalogue.description}
            isDisabled={catalogue.isBusy}
            onPress={catalogue.checkForUpdate}
          />
          <CatalogueProgress />
          {catalogue.errorMessage && (
            <View style={styles.error}>
              <FieldError message={catalogue.errorMessage} />
            </View>
          )}
        </View>
        <ListRow
          icon="information-outline"
          label={t("sources.title")}
          onPress={() => router.navigate("/data-sources")}
        />
      </CardGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
