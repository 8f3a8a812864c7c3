import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollectionRow } from "@/components/collection/collection-row";
import { GoalSection } from "@/components/collection/goal-section";
import { OverviewCard } from "@/components/progress/overview-card";
import { RegionGrid } from "@/components/progress/region-grid";
import { CardGroup } from "@/components/ui/card";
import { TabHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useProgressOverview } from "@/hooks/progress/use-progress";

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProgressOverview();
  return (
    <Screen>
      <TabHeader title={t("tab.progress")} />
      <QueryView query={query}>
        {(progress) => (
          <ScrollContent>
            <OverviewCard progress={progress} />
            <GoalSection collections={progress.collections} />
            <Section title={t("progress.regions")}>
              <RegionGrid regions={progress.regions} />
            </Section>
            {progress.collections.length > 0 && (
              <Section title={t("collection.heading")}>
                <CardGroup>
                  {progress.collections.map((collection) => (
                    <CollectionRow key={collection.id} collection={collection} />
                  ))}
                </CardGroup>
              </Section>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
