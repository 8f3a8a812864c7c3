import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OmittedPhotosBanner } from "@/components/archive/omitted-photos-banner";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/screen";
import { StepHeading } from "@/components/ui/step-heading";

type ExportedStepProps = {
  file: { fileName: string; omittedPhotoCount?: number };
  onShare(): void;
  onDone(): void;
};

export function ExportedStep({ file, onShare, onDone }: ExportedStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <StepHeading
        icon="check"
        title={t("archive.exported.title")}
        message={t("archive.exported.message")}
      />
      <CardGroup>
        <ListRow icon="file-outline" label={file.fileName} />
      </CardGroup>
      <OmittedPhotosBanner count={file.omittedPhotoCount} />
      <Button icon="export-variant" label={t("archive.exported.share")} onPress={onShare} />
      <Button variant="secondary" label={t("common.done")} onPress={onDone} />
    </ScrollContent>
  );
}
