import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SearchField } from "@/components/ui/search-field";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";

type ShrineSearchFieldProps = { text: string; onChangeText(text: string): void };

export function ShrineSearchField(props: ShrineSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.margin}>
      <SearchField
        label={t("list.search.label")}
        placeholder={t("list.search.placeholder")}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
