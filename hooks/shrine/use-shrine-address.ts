import { useTranslation } from "react-i18next";

import { useLanguage } from "@/hooks/use-language";
import type { ShrineDetail } from "@/model/shrine";

type ShrineAddress = {
  /** Empty when the shrine has no address. */
  japanese: string;
  /** Only in English. */
  romanized: string | undefined;
};

/** Words an address that came from the nearest town as "near". */
export function useShrineAddress(shrine: ShrineDetail): ShrineAddress {
  const { t } = useTranslation();
  const hasRomanized = useLanguage() === "en" && shrine.addressEn !== "";

  function describeAddress(address: string, lng: "en" | "ja"): string {
    return shrine.isAddressApproximate ? t("detail.addressNear", { address, lng }) : address;
  }

  return {
    japanese: describeAddress(shrine.address, "ja"),
    romanized: hasRomanized ? describeAddress(shrine.addressEn, "en") : undefined,
  };
}
