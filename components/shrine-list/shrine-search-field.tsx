import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SearchField } from "@/components/ui/search-field";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import type { ShrineSearch } from "@/hooks/shrine-list/use-shrine-search";

/** A search that ends sooner shows no spinner, which would flicker on each keystroke. */
const SPINNER_DELAY_MS = 300;

type ShrineSearchFieldProps = {
  text: string;
  search: ShrineSearch;
  onChangeText(text: string): void;
};

/** Shows a spinner while the rows under it still belong to an earlier query. */
export function ShrineSearchField({ search, ...fieldProps }: ShrineSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  const isStale = search.data !== undefined && !search.isCurrent && !search.isError;

  useEffect(() => {
    if (!isStale) return;
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isStale]);

  return (
    <View style={styles.margin}>
      <SearchField
        {...fieldProps}
        label={t("list.search.label")}
        placeholder={t("list.search.placeholder")}
        isBusy={isSlow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
