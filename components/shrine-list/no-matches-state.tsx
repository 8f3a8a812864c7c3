import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { ShrineQuery } from "@/model/search/shrine-query";

type NoMatchesStateProps = { query: ShrineQuery; onClearFilters(): void };

export function NoMatchesState({ query, onClearFilters }: NoMatchesStateProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const name = query.text.trim();
  const isWishListEmpty = query.isSavedOnly && name === "";
  return (
    <EmptyState
      icon={isWishListEmpty ? "bookmark-outline" : undefined}
      title={t("list.empty.title")}
      message={t(isWishListEmpty ? "list.empty.wishListMessage" : "list.empty.message")}
    >
      <Button label={t("common.clearFilters")} onPress={onClearFilters} />
      {name !== "" && (
        <Button
          variant="secondary"
          label={t("customShrine.add")}
          onPress={() => router.push({ pathname: "/custom-shrine-editor", params: { name } })}
        />
      )}
    </EmptyState>
  );
}
