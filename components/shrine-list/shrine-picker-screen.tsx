import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LocationBanner } from "@/components/map/location-banner";
import { NoMatchesState } from "@/components/shrine-list/no-matches-state";
import { ShrineResults } from "@/components/shrine-list/shrine-results";
import { ShrineSearchField } from "@/components/shrine-list/shrine-search-field";
import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";
import { useShrinePicker } from "@/hooks/shrine-list/use-shrine-picker";

/** Chooses the shrine of a new visit: the nearest first, or by search. */
export function ShrinePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { query, search, location, setText } = useShrinePicker();
  const needsLocation = !location.position && query.text === "";
  return (
    <Screen>
      <StackHeader isModal title={t("picker.title")} />
      <ShrineSearchField text={query.text} onChangeText={setText} />
      <ShrineResults
        query={query}
        search={search}
        header={
          <View style={needsLocation && styles.banner}>
            {needsLocation && (
              <LocationBanner location={location} onRequest={() => location.requestLocation()} />
            )}
          </View>
        }
        emptyState={<NoMatchesState query={query} onClearFilters={() => setText("")} />}
        onSelect={(shrineId) => router.replace({ pathname: "/visit-editor", params: { shrineId } })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: SPACING.md } });
