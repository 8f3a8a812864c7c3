import {
  foldRomaji,
  isHiragana,
  normalizeSearchText,
  removeParticles,
  romanizeKana,
  splitWords,
  unifyParticles,
} from "@/model/search/normalize-search-text";
import { TERM_START } from "@/model/search/search-terms";

/** What a final consonant becomes once its syllable is complete, such as "t" in Kunrei "ti". */
const SYLLABLE_COMPLETIONS: [RegExp, string[]][] = [
  [/(?<=.)t$/, ["ch"]],
  [/(?<=.)z$/, ["j"]],
  [/(?<=.)d$/, ["j", "z"]],
  [/(?<=.)c$/, ["tch"]],
  [/(?<=[^sc])h$/, ["fu"]],
  [/(?<=.)m$/, ["nb", "np", "nm"]],
];

/** People often type the wrong one of these, as in "Meiji Jinja" for Meiji Jingu. */
const SHRINE_TYPES = [
  ["神社", "神宮", "大社"],
  ["じんじゃ", "じんぐう", "たいしゃ"],
  ["jinja", "jingu", "taisha"],
];
const SHRINE_TYPE_SUFFIX = new RegExp(`(${SHRINE_TYPES.flat().join("|")})$`);
const MIN_ROMANIZED_KANA_LENGTH = 4;
/** No term holds a space. */
const UNMATCHABLE_PATTERN = " ";

/** Longer than any name; longer text matches nothing. */
export const MAX_SEARCH_LENGTH = 200;

export function removeShrineType(normalizedText: string): string {
  return normalizedText.replace(SHRINE_TYPE_SUFFIX, "");
}

/** Removes a trailing "shrine" or "grand shrine", complete or half typed, that follows a name. */
function removeShrineSuffix(words: string[]): string[] {
  const lastWord = words.at(-1) ?? "";
  if (words.length === 1) return [lastWord.replace(/(?<=.)shr(i(n(es?)?)?)?$/, "")];
  if ("shrines".startsWith(lastWord)) {
    const nameWords = words.slice(0, -1);
    const hasQualifier = nameWords.length > 1 && /^(grand|shinto)$/.test(nameWords.at(-1) ?? "");
    return hasQualifier ? nameWords.slice(0, -1) : nameWords;
  }
  return /^gr(a(nd?)?)?$/.test(lastWord) ? words.slice(0, -1) : words;
}

/**
 * Returns the substrings to look for in a shrine's terms; any one of them is a match. The array is
 * empty for blank `text`.
 */
export function createSearchPatterns(text: string): string[] {
  if (text.trim() === "") return [];
  if (text.trim().length > MAX_SEARCH_LENGTH) return [UNMATCHABLE_PATTERN];
  const normalizedText = normalizeSearchText(removeShrineSuffix(splitWords(text)).join(" "));
  if (normalizedText === "") return [UNMATCHABLE_PATTERN];

  // A Japanese keyboard shows the consonants of an unfinished syllable in Latin letters.
  const committedText = normalizedText.replace(
    /(?<=[ぁ-ゖ\p{Script=Han}])[b-df-hj-np-tv-z]{1,3}$/u,
    "",
  );
  const pattern = unifyParticles(committedText);
  // Many keyboards lack the 咩 of 比咩 ("hime"), so people and the shrines themselves write 比め.
  const patterns = [pattern, committedText, pattern.replace("比め", "比咩")];
  for (const [ending, completions] of SYLLABLE_COMPLETIONS) {
    if (!ending.test(pattern)) continue;
    patterns.push(...completions.map((letters) => foldRomaji(pattern.replace(ending, letters))));
  }
  // Only at the start of a name: 鶴ヶ岡 finds 鶴岡八幡宮, but 山の神 does not find 白山神社.
  const shortenedText = removeParticles(pattern);
  if (shortenedText !== pattern) patterns.push(TERM_START + shortenedText);
  return [...new Set(patterns)];
}

/** Returns `patterns` and, for kana, the romaji that finds an alias recorded only in Latin script. */
export function createAliasPatterns(patterns: string[]): string[] {
  const kanaPatterns = patterns.filter(
    (pattern) => isHiragana(pattern) && pattern.length >= MIN_ROMANIZED_KANA_LENGTH,
  );
  return [...patterns, ...kanaPatterns.map((pattern) => TERM_START + romanizeKana(pattern))];
}

/** Returns patterns for the same name with another shrine type: 伏見稲荷大社 for 伏見稲荷神社. */
export function createShrineTypePatterns([pattern = ""]: string[]): string[] {
  const stem = removeShrineType(pattern);
  const typedType = pattern.slice(stem.length);
  const types = SHRINE_TYPES.find((group) => stem !== "" && group.includes(typedType)) ?? [];
  return types.filter((type) => type !== typedType).map((type) => TERM_START + stem + type);
}
