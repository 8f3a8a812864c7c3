import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import type { ShrineOrigin } from "@/model/shrine";

export function VisitedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge icon="check" label={t("shrine.visited")} />;
}

/** Marks a shrine that is not in the catalogue. */
export function OriginBadge({ origin }: { origin: ShrineOrigin }): ReactElement | null {
  const { t } = useTranslation();
  if (origin === "catalogue") return null;
  return <Badge tone="neutral" label={t(`shrine.${origin}`)} />;
}
