import {
  foldRomaji,
  normalizeSearchText,
  removeParticles,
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

/** Removes a trailing "shrine" or "grand shrine", complete or half typed, that follows a name. */
function removeShrineSuffix(words: string[]): string[] {
  const lastWord = words.at(-1) ?? "";
  if (words.length === 1) return [lastWord.replace(/(?<=.)shr(i(n(es?)?)?)?$/, "")];
  if ("shrines".startsWith(lastWord)) {
    const nameWords = words.slice(0, -1);
    const hasQualifier = nameWords.length > 1 && /^(grand|shinto)$/.test(nameWords.at(-1) ?? "");
    return hasQualifier ? nameWords.slice(0, -1) : nameWords;
  }
  return /^grand?$/.test(lastWord) ? words.slice(0, -1) : words;
}

/**
 * Returns the substrings to look for in a shrine's terms; any one of them is a match. The array is
 * empty for blank `text`.
 */
export function createSearchPatterns(text: string): string[] {
  if (text.trim() === "") return [];
  const normalizedText = normalizeSearchText(removeShrineSuffix(splitWords(text)).join(" "));
  // Separators alone match nothing: no term holds a space.
  if (normalizedText === "") return [" "];

  // A Japanese keyboard shows the consonants of an unfinished syllable in Latin letters.
  const committedText = normalizedText.replace(
    /(?<=[ぁ-ゖ\p{Script=Han}])[b-df-hj-np-tv-z]{1,3}$/u,
    "",
  );
  const pattern = unifyParticles(committedText);
  const patterns = [pattern, committedText];
  for (const [ending, completions] of SYLLABLE_COMPLETIONS) {
    if (!ending.test(pattern)) continue;
    patterns.push(...completions.map((letters) => foldRomaji(pattern.replace(ending, letters))));
  }
  // Only at the start of a name: 鶴ヶ岡 finds 鶴岡八幡宮, but 山の神 does not find 白山神社.
  const shortenedText = removeParticles(pattern);
  if (shortenedText !== pattern) patterns.push(TERM_START + shortenedText);
  return [...new Set(patterns)];
}
