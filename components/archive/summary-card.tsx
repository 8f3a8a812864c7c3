import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardGroup } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import {
  IMPORT_OUTCOMES,
  type ImportSummary,
  RECORD_KINDS,
  type RecordKind,
} from "@/model/archive/import-summary";

const ICONS: Record<RecordKind, IconName> = {
  visits: "book-open-blank-variant-outline",
  photos: "image-outline",
  savedShrines: "bookmark-outline",
  customShrines: "map-marker-plus-outline",
};

/** One row for each kind of record that the archive holds. */
export function SummaryCard({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  // A line that wraps would part a count from its word.
  const separator = useIsTextLarge() ? "\n" : " · ";

  function describeOutcomes(kind: RecordKind): string {
    return IMPORT_OUTCOMES.flatMap((outcome) => {
      const count = summary[kind][outcome];
      return count ? t(`archive.outcome.${outcome}`, { count }) : [];
    }).join(separator);
  }

  return (
    <CardGroup>
      {RECORD_KINDS.filter(describeOutcomes).map((kind) => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          label={t(`archive.kind.${kind}`)}
          description={describeOutcomes(kind)}
        />
      ))}
    </CardGroup>
  );
}
