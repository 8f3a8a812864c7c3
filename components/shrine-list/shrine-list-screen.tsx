import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddShrineButton } from "@/components/shrine-list/add-shrine-button";
import { ListControls } from "@/components/shrine-list/list-controls";
import { LocationOffer } from "@/components/shrine-list/location-offer";
import { NoMatchesState } from "@/components/shrine-list/no-matches-state";
import { ShrineResults } from "@/components/shrine-list/shrine-results";
import { ShrineSearchField } from "@/components/shrine-list/shrine-search-field";
import { AppText } from "@/components/ui/app-text";
import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { useShrineList } from "@/hooks/shrine-list/use-shrine-list";

type ShrineListScreenProps = { prefectureCode: number | null };

export function ShrineListScreen({ prefectureCode }: ShrineListScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const list = useShrineList(prefectureCode);
  const name = list.query.text.trim();
  return (
    <Screen>
      <TabHeader title={t("list.title")}>
        {list.shrineCount ? (
          <AppText color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t("list.count", { count: list.shrineCount })}
          </AppText>
        ) : null}
      </TabHeader>
      <ShrineSearchField
        text={list.query.text}
        search={list.search}
        onChangeText={(text) => list.updateFilters({ text })}
      />
      <ShrineResults
        query={list.query}
        search={list.search}
        header={
          <>
            <ListControls list={list} />
            <LocationOffer isSearching={name !== ""} />
          </>
        }
        footer={name === "" ? undefined : <AddShrineButton variant="secondary" name={name} />}
        emptyState={<NoMatchesState query={list.query} onClearFilters={list.clearFilters} />}
        onSelect={(shrineId) => router.navigate(`/shrine/${shrineId}`)}
      />
    </Screen>
  );
}
