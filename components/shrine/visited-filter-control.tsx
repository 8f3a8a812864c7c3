import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";
import type { VisitedFilter } from "@/model/shrine";

const FILTERS: VisitedFilter[] = ["all", "visited", "unvisited"];

type VisitedFilterControlProps = { value: VisitedFilter; onChange(value: VisitedFilter): void };

export function VisitedFilterControl(props: VisitedFilterControlProps): ReactElement {
  const { t } = useTranslation();
  const options = FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }));
  return <SegmentedControl options={options} {...props} />;
}
