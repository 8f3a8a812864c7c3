import { useTranslation } from "react-i18next";

import { usePrefectureNames } from "@/hooks/shrine/use-prefecture-names";
import { useLanguage } from "@/hooks/use-language";
import { countDays, formatDateRange } from "@/model/date-range";
import type { Journey } from "@/model/journey";

const MAX_TITLE_NAME_COUNT = 3;

type JourneyLabels = {
  /** The first few prefectures. */
  title: string;
  allPrefectures: string;
  dates: string;
  /** The numbers of days and shrines. */
  totals: string;
};

export function useJourneyLabels(journey: Journey): JourneyLabels {
  const { t } = useTranslation();
  const language = useLanguage();
  const getPrefectureName = usePrefectureNames();
  const separator = t("journey.nameSeparator");
  const allNames = journey.prefectureCodes.map((code) => getPrefectureName(code));
  const names = allNames.slice(0, MAX_TITLE_NAME_COUNT).join(separator);
  const moreCount = allNames.length - MAX_TITLE_NAME_COUNT;
  const dayCount = countDays(journey);
  const duration =
    dayCount === 1 ? t("journey.dayTrip") : t("journey.dayCount", { count: dayCount });
  return {
    title: moreCount > 0 ? t("journey.morePrefectures", { names, moreCount }) : names,
    allPrefectures: allNames.join(separator),
    dates: formatDateRange(journey, language),
    totals: `${duration} · ${t("journey.shrineCount", { count: journey.shrineCount })}`,
  };
}
