import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { VisitList } from "@/components/journal/visit-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { useTimeline } from "@/hooks/journal/use-visit-pages";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { TimelineEntry, VisitFilter } from "@/model/timeline";

function NoMatchesState({ onClearFilters }: { onClearFilters(): void }): ReactElement {
  const { t } = useTranslation();
  const title = t("visits.noMatches.title");
  useAnnouncement(title);
  return (
    <EmptyState icon="magnify" title={title} message={t("visits.noMatches.message")}>
      <Button label={t("common.clearFilters")} onPress={onClearFilters} />
    </EmptyState>
  );
}

type TimelineProps = { filter: VisitFilter; onClearFilters(): void };

export function Timeline({ filter, onClearFilters }: TimelineProps): ReactElement {
  const timeline = useTimeline(filter);
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <QueryView query={timeline}>
      {(entries) =>
        entries.length === 0 ? (
          <NoMatchesState onClearFilters={onClearFilters} />
        ) : (
          <VisitList
            ref={listRef}
            entries={entries}
            showsNotes={filter.text.trim() !== ""}
            onEndReached={timeline.loadNextPage}
          />
        )
      }
    </QueryView>
  );
}
