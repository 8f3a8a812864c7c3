import { useRouter } from "expo-router";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Separator } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RatingStars } from "@/components/ui/rating-stars";
import { useLanguage } from "@/hooks/use-language";
import { formatCalendarDate } from "@/model/calendar-date";
import type { Visit } from "@/model/visit";

const PAGE_SIZE = 10;

/** A card's rows that open each of `visits`. They start collapsed and expand a page at a time. */
export function EarlierVisits({ visits }: { visits: Visit[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const [visibleCount, setVisibleCount] = useState(0);
  return (
    <>
      {visits.slice(0, visibleCount).map((visit) => (
        <Fragment key={visit.id}>
          <Separator />
          <ListRow
            label={formatCalendarDate(visit.visitDate, "medium", language)}
            accessory={<RatingStars rating={visit.rating} />}
            onPress={() => router.navigate(`/visit/${visit.id}`)}
          />
        </Fragment>
      ))}
      {visibleCount < visits.length && (
        <>
          <Separator />
          <ListRow
            label={t("detail.earlierVisits")}
            accessory={<Icon name="chevron-down" color="textSecondary" />}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </>
      )}
    </>
  );
}
