import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ShrineRow } from "@/components/shrine/shrine-row";
import { CardGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useStoreQuery } from "@/hooks/use-store-query";
import type { Coordinates } from "@/model/geo";
import { findNearestShrines } from "@/store/catalogue/shrine-lookup";

const NEARBY_SHRINE_COUNT = 5;

type NearbyShrinesProps = { position: Coordinates; onSelect(shrineId: string): void };

/** The known shrines around a new pin, so that the user does not add one of them again. */
export function NearbyShrines({ position, onSelect }: NearbyShrinesProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: shrines } = useStoreQuery(
    ["nearbyShrines", position],
    (reader) => findNearestShrines(reader, position, NEARBY_SHRINE_COUNT),
    { keepsPreviousData: true },
  );
  if (!shrines?.length) return null;
  return (
    <Section title={t("customShrine.nearby")}>
      <CardGroup>
        {shrines.map((shrine) => (
          <ShrineRow
            key={shrine.id}
            shrine={shrine}
            origin={position}
            onPress={() => onSelect(shrine.id)}
          />
        ))}
      </CardGroup>
    </Section>
  );
}
