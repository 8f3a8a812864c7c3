import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type ExportFormat, runExport, runImport, type Step } from "@/hooks/archive/archive-jobs";
import { useJobRunner } from "@/hooks/archive/use-job-runner";
import { usePrefectureNames } from "@/hooks/shrine/use-prefecture-names";
import { useLanguage } from "@/hooks/use-language";
import type { CsvLabels } from "@/model/archive/visit-csv";
import { useServices } from "@/platform/services-context";
import type { ExportedFile } from "@/store/archive/write-document";

type ExportImport = {
  step: Step;
  startExport(format: ExportFormat): Promise<void>;
  startImport(): void;
  shareFile(file: ExportedFile): void;
  returnToMenu(): void;
};

function useCsvLabels(): CsvLabels {
  const { t } = useTranslation();
  return {
    language: useLanguage(),
    getPrefectureName: usePrefectureNames(),
    getHeading: (column) => t(`archive.csv.${column}`),
    describeTags: (tags) => tags.map((tag) => t(`tag.${tag}`)).join(t("counts.separator")),
  };
}

export function useExportImport(): ExportImport {
  const { documents } = useServices();
  const csvLabels = useCsvLabels();
  const { step, runJob, returnToMenu } = useJobRunner();
  const sharing = useMutation({
    mutationFn: (file: ExportedFile) => documents.shareFile(file.uri, file.mimeType),
  });

  return {
    step,
    async startExport(format) {
      const lastStep = await runJob(format, (context) => runExport(context, format, csvLabels));
      if (lastStep?.name === "exported") sharing.mutate(lastStep.file);
    },
    startImport: () => void runJob("import", runImport),
    shareFile: (file) => sharing.mutate(file),
    returnToMenu,
  };
}
