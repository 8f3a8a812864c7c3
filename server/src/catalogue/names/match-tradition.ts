import type { CuratedTradition } from "../curated/curated-schema.js";
import { foldVariants } from "./fold-name.js";

/** These overlap a tradition's pattern without belonging to it: 大黒天神社 is no Tenjin shrine. */
const UNRELATED_WORDS =
  "摩利支天|毘沙門天|大黒天|韋駄天|聖天|回天|梵天|[玉奥沖]津島|太白山|(?:春日|諏訪|津島)部";

/**
 * Returns a function from a shrine's name to the id of its tradition. A name's last pattern
 * applies, since what precedes it is usually a place: 鹿島諏訪神社 is a Suwa shrine.
 */
export function createTraditionMatcher(
  traditions: CuratedTradition[],
): (name: string) => string | undefined {
  const idsByPattern = new Map(
    traditions.flatMap(({ id, namePatterns }) =>
      namePatterns.map((pattern) => [foldVariants(pattern), id]),
    ),
  );
  const words = [UNRELATED_WORDS, ...idsByPattern.keys()].join("|");
  // In 八幡大神宮, 大神宮 is only the designation.
  const wordPattern = new RegExp(`(${words})(?:皇?大神)?`, "g");
  return (name) =>
    [...foldVariants(name).matchAll(wordPattern)]
      .flatMap(([, word = ""]) => idsByPattern.get(word) ?? [])
      .at(-1);
}
