import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { PhotoImport } from "@/hooks/visit-editor/use-photo-import";

/** The progress of the photos being added, and afterwards the cause of any that failed. */
export function ImportStatus({ photoImport }: { photoImport: PhotoImport }): ReactElement | null {
  const { t } = useTranslation();
  const { progress, failure, dismissFailure } = photoImport;
  const progressLabel =
    progress &&
    t("photo.import.progress", { number: progress.completedCount + 1, total: progress.totalCount });
  useAnnouncement(progressLabel);

  if (progress && progressLabel) {
    return (
      <Card>
        <AppText variant="label">{progressLabel}</AppText>
        <ProgressBar
          label={progressLabel}
          fraction={progress.completedCount / progress.totalCount}
        />
      </Card>
    );
  }
  return (
    failure && (
      <Banner
        isError
        icon="alert-circle-outline"
        title={t("photo.import.failed", { count: failure.count })}
        message={t(`photo.failure.${failure.cause}`)}
        onDismiss={dismissFailure}
      />
    )
  );
}
