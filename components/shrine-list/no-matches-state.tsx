import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddShrineButton } from "@/components/shrine-list/add-shrine-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { ShrineQuery } from "@/model/search/shrine-query";

type NoMatchesStateProps = { query: ShrineQuery; onClearFilters(): void };

export function NoMatchesState({ query, onClearFilters }: NoMatchesStateProps): ReactElement {
  const { t } = useTranslation();
  const name = query.text.trim();
  const hasOtherFilter =
    name !== "" || query.visitedFilter !== "all" || query.prefectureCode !== null;

  if (query.isSavedOnly && !hasOtherFilter) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t("list.empty.wishListTitle")}
        message={t("list.empty.wishListMessage")}
      >
        <Button label={t("list.showAll")} onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={t("list.empty.title")}
      message={t(name === "" ? "list.empty.filterMessage" : "list.empty.message")}
    >
      <Button label={t("common.clearFilters")} onPress={onClearFilters} />
      {name !== "" && <AddShrineButton variant="secondary" name={name} />}
    </EmptyState>
  );
}
