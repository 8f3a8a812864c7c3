import { INITIAL_HISTORY, type History } from "./ngram-model.js";
import { getPronunciationKey } from "./romanize-name.js";

/** A token is a character followed by its kana, such as "八はち". */
export type ScoredToken = { token: string; kana: string; score: number };

/** Returns the tokens that `character` can be after `history`, scored by log probability. */
type ScoreTokens = (history: History, character: string) => ScoredToken[];

type Hypothesis = { history: History; reading: string; score: number };

export const END_TOKEN = "$";

const BEAM_WIDTH = 6;
const BEAM_SCORE_MARGIN = 8;
const ALTERNATIVE_SCORE_MARGIN = 3;
const MAXIMUM_READING_COUNT = 3;

/** Returns the items within `scoreMargin` of the best, best first. */
function selectBest<Item extends { score: number }>(items: Item[], scoreMargin: number): Item[] {
  const bestScore = items.reduce((best, { score }) => Math.max(best, score), -Infinity);
  return items
    .filter(({ score }) => score >= bestScore - scoreMargin)
    .sort((first, second) => second.score - first.score);
}

/**
 * Returns the plausible readings of `text`, likeliest first. With `approximateReading`, returns
 * only readings that sound like it; there may be none.
 */
export function searchReadings(
  text: string,
  scoreTokens: ScoreTokens,
  approximateReading?: string,
): string[] {
  const expectedKey = approximateReading && getPronunciationKey(approximateReading);

  function extendHypothesis(
    hypothesis: Hypothesis,
    character: string,
    scoreMargin: number,
  ): Hypothesis[] {
    const { history, reading } = hypothesis;
    const tokens = scoreTokens(history, character).filter(
      ({ kana }) => !expectedKey || expectedKey.startsWith(getPronunciationKey(reading + kana)),
    );
    return selectBest(tokens, scoreMargin).map(({ token, kana, score }) => ({
      history: token === END_TOKEN ? INITIAL_HISTORY : [history[1], token],
      reading: reading + kana,
      score: hypothesis.score + score,
    }));
  }

  // The models know single names, so each name in 八幡神社稲荷神社 ends by itself.
  const characters = [...text.replace(/・|(?<=神社)(?=[^・])|$/g, END_TOKEN)];
  let beam: Hypothesis[] = [{ history: INITIAL_HISTORY, reading: "", score: 0 }];
  for (const [index, character] of characters.entries()) {
    // 神 is so often the じん of 神社 that pruning at it would lose 神明 and 神戸.
    const isPruned = character !== "神" || /[社神]/.test(characters[index + 1] ?? "");
    const scoreMargin = isPruned ? BEAM_SCORE_MARGIN : Infinity;
    const hypotheses = beam.flatMap((hypothesis) =>
      extendHypothesis(hypothesis, character, scoreMargin),
    );
    beam = isPruned ? selectBest(hypotheses, scoreMargin).slice(0, BEAM_WIDTH) : hypotheses;
  }
  const readings = selectBest(beam, ALTERNATIVE_SCORE_MARGIN)
    .map(({ reading }) => reading)
    .filter((reading) => !expectedKey || getPronunciationKey(reading) === expectedKey);
  return [...new Set(readings)].slice(0, MAXIMUM_READING_COUNT);
}
