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

/** Aliases also hold search terms, such as a shrine's island or best-known sight; these are names. */
const SHRINE_NAME_PATTERNS: Record<Language, RegExp> = {
  en: /(jinja|taisha|gu|myojin|tenjin|inari|gongen|benten|-san|-sama)$/i,
  ja: /(社|宮|明神|天神|稲荷|権現|弁天|さん|さま|様)$/,
};

/** Returns the first other name of the shrine that is more than a variant of its title. */
export function selectPopularName(shrine: ShrineDetail, language: Language): string | undefined {
  const titleStart = selectShrineTitle(shrine, language).slice(0, language === "ja" ? 1 : 4);
  return shrine.aliases.find(
    (alias) => SHRINE_NAME_PATTERNS[language].test(alias) && !alias.startsWith(titleStart),
  );
}
