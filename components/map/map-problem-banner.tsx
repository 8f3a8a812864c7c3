import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import type { MapProblem } from "@/hooks/map/use-map-problem";

type MapProblemBannerProps = { problem: MapProblem; onDismiss(): void };

export function MapProblemBanner({ problem, onDismiss }: MapProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-off-outline"
      title={t(`map.${problem}.title`)}
      message={t("map.offline.message")}
      onDismiss={onDismiss}
    />
  );
}
