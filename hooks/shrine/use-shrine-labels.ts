import { usePrefectureNames } from "@/hooks/shrine/use-prefecture-names";
import { useLanguage } from "@/hooks/use-language";
import type { ShrineIdentity } from "@/model/shrine";
import { createShrineLabels, type ShrineLabels } from "@/model/shrine-labels";

export function useShrineLabels(shrine: ShrineIdentity): ShrineLabels {
  const language = useLanguage();
  const getPrefectureName = usePrefectureNames();
  return createShrineLabels(shrine, getPrefectureName(shrine.prefectureCode), language);
}
