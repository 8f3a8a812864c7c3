import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";

export function OmittedPhotosBanner({ count = 0 }: { count?: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      title={t("archive.omitted.title", { count })}
      message={t("archive.omitted.message")}
    />
  );
}
