import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useLanguagePreference } from "@/hooks/use-language-preference";
import { LANGUAGES } from "@/model/language";
import { useServices } from "@/platform/services-context";

const PREFERENCES = ["system", ...LANGUAGES] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices().views;
  const { preference, setPreference } = useLanguagePreference();
  const language = t(`settings.language.${preference}`);
  return (
    <ListRow
      icon="translate"
      label={t("settings.language")}
      accessory={
        <View style={styles.menu}>
          <Menu
            accessibilityLabel={t("settings.language.label", { language })}
            items={PREFERENCES.map((id) => ({
              id,
              label: t(`settings.language.${id}`),
              isSelected: id === preference,
              onSelect: () => setPreference(id),
            }))}
          >
            <View style={styles.trigger}>
              <AppText color="textSecondary" maxFontSizeMultiplier={1.3}>
                {language}
              </AppText>
              <Icon name="unfold-more-horizontal" color="textSecondary" />
            </View>
          </Menu>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  menu: { marginVertical: -SPACING.md },
  trigger: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
});
