import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SessionExpiredBanner } from "@/components/account/session-expired-banner";
import { GoshuinView } from "@/components/goshuin/goshuin-view";
import { Timeline } from "@/components/journal/timeline";
import { VisitFilters } from "@/components/journal/visit-filters";
import { JourneyList } from "@/components/journey/journey-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useGoshuinCount } from "@/hooks/journal/use-goshuin";
import {
  useVisitsScreen,
  VISITS_VIEWS,
  type VisitsScreenState,
} from "@/hooks/journal/use-visits-screen";
import { EMPTY_VISIT_FILTER } from "@/model/timeline";

type StateProps = { state: VisitsScreenState };

function SearchButton({ state }: StateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={state.filter ? "close" : "magnify"}
      label={t(state.filter ? "visits.search.close" : "visits.search.open")}
      onPress={state.toggleSearch}
    />
  );
}

function GoshuinLayoutButton({ state }: StateProps): ReactElement | null {
  const { t } = useTranslation();
  const goshuinCount = useGoshuinCount();
  if (!goshuinCount) return null;
  const otherLayout = state.goshuinLayout === "book" ? "grid" : "book";
  return (
    <IconButton
      icon={otherLayout === "grid" ? "view-grid" : "book-open-page-variant"}
      label={t(`goshuin.layout.${otherLayout}`)}
      onPress={() => state.setGoshuinLayout(otherLayout)}
    />
  );
}

function VisitViews({ state }: StateProps): ReactElement {
  const { t } = useTranslation();
  const { view, filter } = state;
  return (
    <>
      {/* The filters replace the views' control, which leaves room for results above a keyboard. */}
      {filter ? (
        <VisitFilters filter={filter} onChange={state.setFilter} />
      ) : (
        <View style={styles.control}>
          <SegmentedControl
            options={VISITS_VIEWS.map((value) => ({ value, label: t(`visits.view.${value}`) }))}
            value={view}
            onChange={state.setView}
          />
        </View>
      )}
      {view === "timeline" && (
        <Timeline
          filter={filter ?? EMPTY_VISIT_FILTER}
          onClearFilters={() => state.setFilter(EMPTY_VISIT_FILTER)}
        />
      )}
      {view === "goshuin" && (
        <GoshuinView
          layout={state.goshuinLayout}
          onShowTimeline={() => state.setView("timeline")}
        />
      )}
      {view === "journeys" && <JourneyList />}
    </>
  );
}

export function VisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const state = useVisitsScreen();
  return (
    <Screen>
      <TabHeader title={t("tab.visits")}>
        {state.hasVisitsQuery.data && state.view === "timeline" && <SearchButton state={state} />}
        {state.view === "goshuin" && <GoshuinLayoutButton state={state} />}
        {!state.filter && (
          <IconButton
            icon="plus"
            label={t("visits.add")}
            onPress={() => router.navigate("/shrine-picker")}
          />
        )}
      </TabHeader>
      <SessionExpiredBanner />
      <QueryView query={state.hasVisitsQuery}>
        {(hasVisits) =>
          hasVisits ? (
            <VisitViews state={state} />
          ) : (
            <EmptyState title={t("visits.empty.title")} message={t("visits.empty.message")}>
              <Button label={t("visits.empty.action")} onPress={() => router.navigate("/")} />
              <Button
                variant="secondary"
                label={t("visits.empty.restore")}
                onPress={() => router.navigate("/export-import")}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
