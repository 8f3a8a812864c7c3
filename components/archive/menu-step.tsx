import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyMenu } from "@/components/archive/empty-menu";
import { ExportCard } from "@/components/archive/export-card";
import { OmittedPhotosBanner } from "@/components/archive/omitted-photos-banner";
import { CardGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { ScrollContent } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import type { ExportFormat } from "@/hooks/archive/archive-jobs";
import { type ExportCounts, useExportCounts } from "@/hooks/archive/use-export-counts";

type MenuStepProps = { onExport(format: ExportFormat): void; onImport(): void };

function Menu({
  counts,
  onExport,
  onImport,
}: MenuStepProps & { counts: ExportCounts }): ReactElement {
  const { t } = useTranslation();
  if (counts.visitCount + counts.savedShrineCount + counts.customShrineCount === 0) {
    return <EmptyMenu onImport={onImport} />;
  }
  return (
    <ScrollContent>
      <Section title={t("archive.export.heading")}>
        <ExportCard counts={counts} onExport={() => onExport("archive")} />
      </Section>
      <OmittedPhotosBanner count={counts.omittedPhotoCount} />
      <Section title={t("archive.import.heading")}>
        <CardGroup>
          <ListRow
            icon="tray-arrow-down"
            label={t("archive.import.action")}
            description={t("archive.import.description")}
            onPress={onImport}
          />
        </CardGroup>
      </Section>
      {counts.visitCount > 0 && (
        <Section title={t("archive.other.heading")}>
          <CardGroup>
            <ListRow
              icon="table-large"
              label={t("archive.other.csv")}
              description={t("archive.other.csv.description")}
              onPress={() => onExport("csv")}
            />
            <ListRow
              icon="map-marker-multiple-outline"
              label={t("archive.other.geoJson")}
              description={t("archive.other.geoJson.description")}
              onPress={() => onExport("geoJson")}
            />
          </CardGroup>
        </Section>
      )}
    </ScrollContent>
  );
}

export function MenuStep(props: MenuStepProps): ReactElement {
  const query = useExportCounts();
  return <QueryView query={query}>{(counts) => <Menu {...props} counts={counts} />}</QueryView>;
}
