import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GoshuinBook } from "@/components/goshuin/goshuin-book";
import { GoshuinGrid } from "@/components/goshuin/goshuin-grid";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { useGoshuin } from "@/hooks/journal/use-goshuin";
import type { GoshuinLayout } from "@/hooks/journal/use-visits-screen";

type GoshuinViewProps = { layout: GoshuinLayout; onShowTimeline(): void };

export function GoshuinView({ layout, onShowTimeline }: GoshuinViewProps): ReactElement {
  const { t } = useTranslation();
  const goshuin = useGoshuin();
  const Pages = layout === "book" ? GoshuinBook : GoshuinGrid;
  return (
    <QueryView query={goshuin}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyState
            icon="book-open-blank-variant-outline"
            title={t("goshuin.empty.title")}
            message={t("goshuin.empty.message")}
          >
            <Button label={t("goshuin.empty.action")} onPress={onShowTimeline} />
          </EmptyState>
        ) : (
          <Pages
            entries={entries}
            totalCount={goshuin.totalCount}
            onEndReached={goshuin.loadNextPage}
          />
        )
      }
    </QueryView>
  );
}
