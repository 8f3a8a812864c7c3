import type { TFunction } from "i18next";

import type { UserDataCounts } from "@/store/user-data";

/** Returns a list such as "3 visits, 1 photo". Kinds that few people use appear only if present. */
export function describeCounts(t: TFunction, counts: UserDataCounts): string {
  const { visitCount, photoCount, savedShrineCount, customShrineCount } = counts;
  return [
    t("counts.visits", { count: visitCount }),
    t("counts.photos", { count: photoCount }),
    savedShrineCount > 0 && t("counts.savedShrines", { count: savedShrineCount }),
    customShrineCount > 0 && t("counts.customShrines", { count: customShrineCount }),
  ]
    .filter(Boolean)
    .join(t("counts.separator"));
}
