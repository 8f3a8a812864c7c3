import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LocationBanner } from "@/components/map/location-banner";
import { MapProblemBanner } from "@/components/map/map-problem-banner";
import { CatalogueProgress } from "@/components/shrine/catalogue-progress";
import { Banner } from "@/components/ui/banner";
import type { MapScreenState } from "@/hooks/map/use-map-screen";
import { isNearJapan } from "@/model/geo";

/** Shows the most pressing notice only, so that notices never cover the map. */
export function MapNotice({ map }: { map: MapScreenState }): ReactElement {
  const { t } = useTranslation();
  const { position } = map.location;

  if (map.isLocationNoticeVisible && !position) {
    return (
      <LocationBanner
        location={map.location}
        onRequest={map.showNearby}
        onDismiss={map.dismissLocationNotice}
      />
    );
  }
  if (map.isLocationNoticeVisible && position && !isNearJapan(position)) {
    return (
      <Banner
        icon="earth"
        title={t("map.abroad.title")}
        action={{ label: t("map.abroad.action"), onPress: map.showJapan }}
        onDismiss={map.dismissLocationNotice}
      />
    );
  }
  if (map.hasMarkerError) {
    return (
      <Banner
        isError
        icon="alert-circle-outline"
        title={t("map.pinsFailed.title")}
        action={{ label: t("common.retry"), onPress: map.reloadMarkers }}
      />
    );
  }
  if (map.mapProblem) {
    return <MapProblemBanner problem={map.mapProblem} onDismiss={map.dismissMapProblem} />;
  }
  if (map.visitedFilter === "visited" && map.markers.length === 0) {
    return <Banner icon="map-marker-question-outline" title={t("map.empty.title")} />;
  }
  return <CatalogueProgress />;
}
