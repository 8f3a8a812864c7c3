import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddressRow } from "@/components/shrine-detail/address-row";
import { ShrineMap } from "@/components/shrine-detail/shrine-map";
import { CardGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useLanguage } from "@/hooks/use-language";
import { selectName } from "@/model/language";
import type { ShrineDetail } from "@/model/shrine";

const MAP_HEIGHT = 160;

type ShrineFactsProps = { shrine: ShrineDetail; hasMap: boolean };

/** The address and whichever other facts are known. */
export function ShrineFacts({ shrine, hasMap }: ShrineFactsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { address, phone, rank, foundingYear } = shrine;
  const hasFacts = address !== "" || phone !== null || rank !== null || foundingYear !== null;
  if (!hasMap && !hasFacts) return null;

  return (
    <CardGroup>
      {hasMap && <ShrineMap shrine={shrine} height={MAP_HEIGHT} />}
      {address !== "" && <AddressRow shrine={shrine} />}
      {phone && <ListRow icon="phone" label={t("detail.phone")} value={phone} />}
      {rank && (
        <ListRow
          icon="seal-variant"
          label={t("detail.rank")}
          value={selectName(rank, language) || rank.nameJa}
        />
      )}
      {foundingYear !== null && (
        <ListRow
          icon="history"
          label={t("detail.founded")}
          value={t(foundingYear < 0 ? "detail.foundedYearBce" : "detail.foundedYear", {
            year: Math.abs(foundingYear),
          })}
        />
      )}
    </CardGroup>
  );
}
