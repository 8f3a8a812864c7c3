import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportedStep } from "@/components/archive/exported-step";
import { FailedStep } from "@/components/archive/failed-step";
import { ImportedStep } from "@/components/archive/imported-step";
import { MenuStep } from "@/components/archive/menu-step";
import { PreviewStep } from "@/components/archive/preview-step";
import { WorkingStep } from "@/components/archive/working-step";
import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { useExportImport } from "@/hooks/archive/use-export-import";

function CurrentStep(): ReactElement {
  const { t } = useTranslation();
  const { step, startExport, startImport, shareFile, returnToMenu } = useExportImport();
  switch (step.name) {
    case "menu":
      return <MenuStep onExport={startExport} onImport={startImport} />;
    case "working":
      return (
        <WorkingStep activity={step.activity} progress={step.progress} onCancel={returnToMenu} />
      );
    case "exported":
      return (
        <ExportedStep file={step.file} onShare={() => shareFile(step.file)} onDone={returnToMenu} />
      );
    case "preview":
      return (
        <PreviewStep preview={step.preview} onConfirm={step.confirm} onCancel={returnToMenu} />
      );
    case "imported":
      return <ImportedStep summary={step.summary} onDone={returnToMenu} />;
    case "failed": {
      const { operation, error } = step;
      const retry =
        operation === "import"
          ? { label: t("archive.error.chooseFile"), onPress: startImport }
          : { label: t("common.retry"), onPress: () => startExport(operation) };
      return <FailedStep error={error} retry={retry} onDone={returnToMenu} />;
    }
  }
}

export function ExportImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("settings.exportImport")} />
      <CurrentStep />
    </Screen>
  );
}
