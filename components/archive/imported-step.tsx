import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SummaryCard } from "@/components/archive/summary-card";
import { Button } from "@/components/ui/button";
import { ScrollContent } from "@/components/ui/screen";
import { StepHeading } from "@/components/ui/step-heading";
import type { ImportSummary } from "@/model/archive/import-summary";

type ImportedStepProps = { summary: ImportSummary; onDone(): void };

export function ImportedStep({ summary, onDone }: ImportedStepProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollContent>
      <StepHeading
        icon="check"
        title={t("archive.imported.title")}
        message={t("archive.imported.message")}
      />
      <SummaryCard summary={summary} />
      <Button
        label={t("archive.imported.openVisits")}
        onPress={() => router.dismissTo("/visits")}
      />
      <Button variant="secondary" label={t("common.done")} onPress={onDone} />
    </ScrollContent>
  );
}
