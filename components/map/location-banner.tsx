import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import type { UserLocation } from "@/hooks/location/use-user-location";
import { useServices } from "@/platform/services-context";

type LocationBannerProps = { location: UserLocation; onRequest(): void; onDismiss(): void };

/** Says why there is no position and how to get one. Renders nothing while there is one. */
export function LocationBanner({
  location,
  onRequest,
  onDismiss,
}: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const { status } = location;
  if (status === null || status === "available" || location.isRequesting) return null;

  const requestLabel = t(
    status === "undetermined" ? "location.undetermined.action" : "common.retry",
  );
  return (
    <Banner
      icon={status === "undetermined" ? "near-me" : "map-marker-off-outline"}
      title={t(`location.${status}.title`)}
      message={t(`location.${status}.message`)}
      action={
        location.isBlocked
          ? { label: t("common.openSettings"), onPress: () => void links.openSystemSettings() }
          : { label: requestLabel, onPress: onRequest }
      }
      onDismiss={onDismiss}
    />
  );
}
