import { useTranslation } from "react-i18next";

import { useVisitPages, type PagedList } from "@/hooks/journal/use-visit-pages";
import { useLanguage } from "@/hooks/use-language";
import { useStoreQuery } from "@/hooks/use-store-query";
import { formatCalendarDate } from "@/model/calendar-date";
import { selectShrineTitle } from "@/model/shrine-labels";
import { extractGoshuinEntries, type GoshuinEntry } from "@/model/timeline";
import { countGoshuinPhotos, getGoshuinVisitPage } from "@/store/journal/goshuin";

/** Undefined until the count has loaded. */
export function useGoshuinCount(): number | undefined {
  return useStoreQuery(["goshuinCount"], countGoshuinPhotos).data;
}

export function useGoshuin(): PagedList<GoshuinEntry> & { totalCount: number } {
  const visitList = useVisitPages(["goshuinVisits"], getGoshuinVisitPage);
  const storedCount = useGoshuinCount();
  const entries = visitList.data && extractGoshuinEntries(visitList.data);
  return { ...visitList, data: entries, totalCount: storedCount ?? entries?.length ?? 0 };
}

/** Returns a function that describes the page at `index` to a screen reader. */
export function useGoshuinLabel(
  totalCount: number,
): (entry: GoshuinEntry, index: number) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ shrine, visit, photo }, index) => {
    const label = t("goshuin.page", {
      shrineName: selectShrineTitle(shrine, language),
      date: formatCalendarDate(visit.visitDate, "medium", language),
      number: index + 1,
      total: totalCount,
    });
    return photo.hasLocalFile ? label : t("photo.notDownloadedLabel", { label });
  };
}
