import type { Language } from "@/model/language";
import type { ShrineIdentity } from "@/model/shrine";

export type ShrineLabels = {
  /** The name that leads: Japanese in Japanese, romanized in English when there is one. */
  title: string;
  isTitleJapanese: boolean;
  /** The Japanese name when `title` is romanized. */
  japaneseName: string | null;
  /** The municipality and prefecture, in the order of the language's addresses. */
  area: string;
};

export function createShrineLabels(
  shrine: ShrineIdentity,
  prefectureName: string,
  language: Language,
): ShrineLabels {
  const isTitleJapanese = language === "ja" || shrine.nameEn === "";
  const areaParts =
    language === "ja"
      ? [prefectureName, shrine.municipality]
      : [shrine.municipalityEn, prefectureName];
  return {
    title: isTitleJapanese ? shrine.name : shrine.nameEn,
    isTitleJapanese,
    japaneseName: isTitleJapanese ? null : shrine.name,
    area: [...new Set(areaParts)].filter(Boolean).join(language === "ja" ? "" : ", "),
  };
}
