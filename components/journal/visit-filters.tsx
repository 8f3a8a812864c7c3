import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipLabel, ChipRow } from "@/components/ui/chip";
import { SearchField } from "@/components/ui/search-field";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useVisitYears } from "@/hooks/journal/use-visits-screen";
import type { VisitFilter } from "@/model/timeline";
import { VISIT_TAGS } from "@/model/visit";
import { useServices } from "@/platform/services-context";

type FilterMenuProps<Value> = {
  name: "year" | "tag";
  values: readonly Value[];
  /** Null is the choice that filters nothing. */
  selectedValue: Value | null;
  formatValue(value: Value | null): string;
  onSelect(value: Value | null): void;
};

function FilterMenu<Value>(props: FilterMenuProps<Value>): ReactElement {
  const { name, values, selectedValue, formatValue, onSelect } = props;
  const { t } = useTranslation();
  const { Menu } = useServices().views;
  const label = formatValue(selectedValue);
  return (
    <Menu
      accessibilityLabel={t(`visits.filter.${name}`, { value: label })}
      items={[null, ...values].map((value) => ({
        id: String(value),
        label: formatValue(value),
        isSelected: value === selectedValue,
        onSelect: () => onSelect(value),
      }))}
    >
      <ChipLabel label={label} trailingIcon="chevron-down" isSelected={selectedValue !== null} />
    </Menu>
  );
}

type VisitFiltersProps = { filter: VisitFilter; onChange(filter: VisitFilter): void };

export function VisitFilters({ filter, onChange }: VisitFiltersProps): ReactElement {
  const { t } = useTranslation();
  const years = useVisitYears();
  return (
    <View style={styles.filters}>
      <SearchField
        autoFocus
        label={t("visits.search.label")}
        placeholder={t("visits.search.placeholder")}
        text={filter.text}
        onChangeText={(text) => onChange({ ...filter, text })}
      />
      <ChipRow>
        <FilterMenu
          name="year"
          values={years}
          selectedValue={filter.year}
          formatValue={(year) => (year ? t("year.name", { year }) : t("visits.filter.allYears"))}
          onSelect={(year) => onChange({ ...filter, year })}
        />
        <FilterMenu
          name="tag"
          values={VISIT_TAGS}
          selectedValue={filter.tag}
          formatValue={(tag) => (tag ? t(`tag.${tag}`) : t("visits.filter.allTags"))}
          onSelect={(tag) => onChange({ ...filter, tag })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
