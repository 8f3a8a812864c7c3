import { useLanguage } from "@/hooks/use-language";
import { useStoreQuery } from "@/hooks/use-store-query";
import { selectName } from "@/model/language";
import { listPrefectures } from "@/store/catalogue/catalogue-info";

/** Returns a function that names a prefecture in the app's language, or gives "" if unknown. */
export function usePrefectureNames(): (code: number) => string {
  const language = useLanguage();
  const { data: prefectures } = useStoreQuery(["prefectures"], listPrefectures);
  return (code) => {
    const prefecture = prefectures?.find((candidate) => candidate.code === code);
    return prefecture ? selectName(prefecture, language) : "";
  };
}
