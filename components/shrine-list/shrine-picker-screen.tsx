import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AddShrineButton } from "@/components/shrine-list/add-shrine-button";
import { LocationOffer } from "@/components/shrine-list/location-offer";
import { ShrineResults } from "@/components/shrine-list/shrine-results";
import { ShrineSearchField } from "@/components/shrine-list/shrine-search-field";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";
import { useShrinePicker } from "@/hooks/shrine-list/use-shrine-picker";

/** Chooses the shrine of a new visit: a nearby or recent one, or by search. */
export function ShrinePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { query, search, setText } = useShrinePicker();
  const name = query.text.trim();
  const hasMatches = name !== "" && Boolean(search.data?.length);
  return (
    <Screen>
      <StackHeader isModal title={t("picker.title")} />
      <ShrineSearchField text={query.text} search={search} onChangeText={setText} />
      <ShrineResults
        query={query}
        search={search}
        header={
          <>
            <LocationOffer isSearching={name !== ""} />
            {/* It leads, because a common name has thousands of matches. */}
            {hasMatches && (
              <AddShrineButton
                isCompact
                variant="tinted"
                name={name}
                nextRoute="visit-editor"
                style={styles.addButton}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState title={t("list.empty.title")} message={t("list.empty.message")}>
            <AddShrineButton name={name} nextRoute="visit-editor" />
          </EmptyState>
        }
        onSelect={(shrineId) => router.replace({ pathname: "/visit-editor", params: { shrineId } })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { marginBottom: SPACING.md } });
