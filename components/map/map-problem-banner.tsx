import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import type { MapProblem } from "@/hooks/map/use-map-problem";

export function MapProblemBanner({ problem }: { problem: MapProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-off-outline"
      title={t(`map.${problem}.title`)}
      message={t("map.offline.message")}
    />
  );
}
