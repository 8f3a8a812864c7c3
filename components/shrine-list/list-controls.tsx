import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CatalogueProgress } from "@/components/shrine/catalogue-progress";
import { VisitedFilterControl } from "@/components/shrine/visited-filter-control";
import { Chip, ChipLabel, ChipRow } from "@/components/ui/chip";
import { SPACING } from "@/constants/theme";
import type { ShrineListState } from "@/hooks/shrine-list/use-shrine-list";
import { usePrefectureNames } from "@/hooks/shrine/use-prefecture-names";
import type { ShrineSortOrder } from "@/model/shrine";
import { useServices } from "@/platform/services-context";

const SORT_ORDERS: ShrineSortOrder[] = ["distance", "name"];

/** The List's filters and sort order. */
export function ListControls({ list }: { list: ShrineListState }): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices().views;
  const getPrefectureName = usePrefectureNames();
  const { query } = list;
  const sortLabel = t(`list.sort.${query.sortOrder}`);
  const prefectureName = query.prefectureCode && getPrefectureName(query.prefectureCode);

  return (
    <View style={styles.controls}>
      <VisitedFilterControl
        value={query.visitedFilter}
        onChange={(visitedFilter) => list.updateFilters({ visitedFilter })}
      />
      <ChipRow>
        <Menu
          accessibilityLabel={t("list.sort.label", { order: sortLabel })}
          items={SORT_ORDERS.map((sortOrder) => ({
            id: sortOrder,
            label: t(`list.sort.${sortOrder}`),
            isSelected: sortOrder === query.sortOrder,
            isDisabled: sortOrder === "distance" && list.isDistanceSortDisabled,
            onSelect: () => list.setSortOrder(sortOrder),
          }))}
        >
          <ChipLabel icon="sort" label={sortLabel} trailingIcon="chevron-down" />
        </Menu>
        {prefectureName ? (
          <Chip
            isSelected
            label={prefectureName}
            accessibilityLabel={t("list.removePrefecture", { name: prefectureName })}
            trailingIcon="close"
            onPress={list.clearPrefecture}
          />
        ) : null}
        <Chip
          role="checkbox"
          icon={query.isSavedOnly ? "bookmark" : "bookmark-outline"}
          label={t("list.wishList")}
          isSelected={query.isSavedOnly}
          onPress={() => list.updateFilters({ isSavedOnly: !query.isSavedOnly })}
        />
      </ChipRow>
      <CatalogueProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
