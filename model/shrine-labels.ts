import type { Language } from "@/model/language";
import type { ShrineDetail, ShrineIdentity } from "@/model/shrine";

export type ShrineLabels = {
  /** The name that leads: Japanese in Japanese, romanized in English when there is one. */
  title: string;
  isTitleJapanese: boolean;
  /** The Japanese name when `title` is romanized. */
  japaneseName: string | null;
  /** The municipality and prefecture, in the order of the language's addresses. */
  area: string;
};

export function selectShrineTitle(
  { name, nameEn }: Pick<ShrineIdentity, "name" | "nameEn">,
  language: Language,
): string {
  return language === "ja" || nameEn === "" ? name : nameEn;
}

export function createShrineLabels(
  shrine: ShrineIdentity,
  prefectureName: string,
  language: Language,
): ShrineLabels {
  const title = selectShrineTitle(shrine, language);
  const isTitleJapanese = title === shrine.name;
  const areaParts =
    language === "ja"
      ? [prefectureName, shrine.municipality]
      : [shrine.municipalityEn, prefectureName];
  return {
    title,
    isTitleJapanese,
    japaneseName: isTitleJapanese ? null : shrine.name,
    area: [...new Set(areaParts)].filter(Boolean).join(language === "ja" ? "" : ", "),
  };
}

/** Returns the first alias in the language's script that is more than a variant of the title. */
export function selectPopularName(shrine: ShrineDetail, language: Language): string | undefined {
  const script = language === "ja" ? /\p{Script=Han}/u : /^[\p{Script=Latin}\s'-]+$/u;
  const title = selectShrineTitle(shrine, language);
  const titleStart = title.slice(0, language === "ja" ? 1 : 4);
  return shrine.aliases.find((alias) => script.test(alias) && !alias.includes(titleStart));
}
