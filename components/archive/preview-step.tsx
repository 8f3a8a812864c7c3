import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SummaryCard } from "@/components/archive/summary-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/screen";
import { StepHeading } from "@/components/ui/step-heading";
import { Touchable } from "@/components/ui/touchable";
import { useLanguage } from "@/hooks/use-language";
import {
  hasChanges,
  hasRestorableRecords,
  type ImportOptions,
  type ImportPreview,
} from "@/model/archive/import-summary";
import { convertToCalendarDate, formatCalendarDate } from "@/model/calendar-date";

type PreviewStepProps = {
  preview: ImportPreview;
  onConfirm(options: ImportOptions): void;
  onCancel(): void;
};

export function PreviewStep({ preview, onConfirm, onCancel }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const summary = restoresDeleted ? preview.restoringSummary : preview.summary;
  const isImportOffered = hasChanges(preview.restoringSummary);
  const canImport = hasChanges(summary);
  const removedPhotoCount = preview.restoringSummary.photos.deleted;
  const date = formatCalendarDate(convertToCalendarDate(preview.exportedAt), "medium", language);
  const wording = canImport ? "preview" : "nothingNew";

  return (
    <ScrollContent>
      <StepHeading
        icon={canImport ? "archive-outline" : "check"}
        title={t(`archive.${wording}.title`)}
        message={t(`archive.${wording}.message`, { date })}
      />
      <SummaryCard summary={summary} />
      {hasRestorableRecords(preview) && (
        <CardGroup>
          <Touchable
            role="checkbox"
            aria-checked={restoresDeleted}
            onPress={() => setRestoresDeleted(!restoresDeleted)}
          >
            <ListRow
              label={t("archive.restore.label")}
              description={t("archive.restore.description")}
              accessory={
                <Icon
                  name={restoresDeleted ? "checkbox-marked" : "checkbox-blank-outline"}
                  size={28}
                  color="accent"
                />
              }
            />
          </Touchable>
        </CardGroup>
      )}
      {removedPhotoCount !== undefined && (
        <Banner
          icon="image-off-outline"
          title={t("archive.removedPhotos.title", { count: removedPhotoCount })}
          message={t("archive.removedPhotos.message")}
        />
      )}
      {isImportOffered && (
        <Button
          label={t("archive.preview.confirm")}
          isDisabled={!canImport}
          onPress={() => onConfirm({ restoresDeleted })}
        />
      )}
      <Button
        variant="secondary"
        label={t(canImport ? "common.cancel" : "common.done")}
        onPress={onCancel}
      />
    </ScrollContent>
  );
}
