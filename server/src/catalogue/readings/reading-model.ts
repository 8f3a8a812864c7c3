import { katakanaToHiragana } from "./known-reading.js";
import type { Town } from "../sources/parse-towns.js";
import { alignReading, splitCharacters } from "./align-reading.js";
import { getReadingCosts, isKanaText } from "./character-readings.js";
import { INITIAL_HISTORY, NgramModel, type History } from "./ngram-model.js";
import { getPronunciationKey } from "./romanize-name.js";
import type { Tokenize, Word } from "./tokenizer.js";

/** A token is a character followed by its kana, such as "八はち". */
type Candidate = { token: string; kana: string; priorProbability: number };

/** A partial reading. */
type Hypothesis = { history: History; reading: string; score: number };

/** Added to the score of a token after another, by the first token and then the second. */
type PairBonuses = Map<string, Map<string, number>>;

const env = (k: string, d: number): number => Number(process.env[k] ?? d);
const END_TOKEN = "$";
const BEAM_WIDTH = env("BW", 6);
const SHRINE_MODEL_WEIGHT = env("SW", 0.7);
const MAXIMUM_READING_COUNT = 3;
const DICTIONARY_PRIOR = 1e-4;
const VARIANT_PRIOR = 1e-5;
/** Scores are natural logarithms of probabilities. */
const NEARBY_TOWN_BONUS = env("TB", 4);
const DICTIONARY_WORD_BONUS = env("DB", 1.5);
const BEAM_SCORE_MARGIN = env("BM", 8);
const ALTERNATIVE_SCORE_MARGIN = env("AM", 3);

function convertToTokens({ name, reading }: Word): string[] {
  return (alignReading(name, reading) ?? []).map((unit) => unit.character + unit.reading);
}

/** "大字山田町" lends its name to a shrine as "山田". */
function getTownWord(town: Town): Word | undefined {
  const name = town.name.replace(/^大?字/, "");
  const reading = katakanaToHiragana(town.kana).replaceAll(" ", "");
  if (!/^[ぁ-ゖ]+$/.test(reading)) return undefined;
  return /..町$/.test(name)
    ? { name: name.slice(0, -1), reading: reading.replace(/(ちょう|まち)$/, "") }
    : { name, reading };
}

/** A kanji doubles only some consonants, and adds no の before a written one (子ノ神). */
function canFollow(lastToken: string, { token, kana }: Candidate): boolean {
  if (/^[^っッ].*っ$/u.test(lastToken))
    return /^[かきくけこさしすせそたちつてとぱぴぷぺぽ]/.test(kana);
  return !(/^..+の$/u.test(lastToken) && /^[のノ之乃]の$/.test(token));
}

/** Returns the hypotheses within `scoreMargin` of the best, best first. */
function selectBest(hypotheses: Hypothesis[], scoreMargin: number): Hypothesis[] {
  const bestScore = hypotheses.reduce((best, { score }) => Math.max(best, score), -Infinity);
  return hypotheses
    .filter(({ score }) => score >= bestScore - scoreMargin)
    .sort((first, second) => second.score - first.score);
}

/**
 * Derives readings of shrine names. Known shrine readings and town readings are aligned character
 * by character and counted in two trigram models; a beam search finds the likeliest readings,
 * preferring the way that nearby towns and dictionary words read the same pair of characters.
 */
export class ReadingModel {
  readonly #shrineModel = new NgramModel();
  readonly #townModel = new NgramModel();
  readonly #tokensByTown = new Map<string, string[]>();
  readonly #candidatesByCharacter = new Map<string, Map<string, Candidate>>();
  readonly #tokenize: Tokenize;

  constructor(knownReadings: Word[], towns: Town[], tokenize: Tokenize) {
    this.#tokenize = tokenize;
    for (const word of knownReadings) this.#learnTokens(this.#shrineModel, convertToTokens(word));
    for (const town of towns) {
      if (this.#tokensByTown.has(town.name + town.kana)) continue;
      const word = getTownWord(town);
      const tokens = word ? convertToTokens(word) : [];
      this.#tokensByTown.set(town.name + town.kana, tokens);
      // As a shrine's name, so that both models expect the same word endings.
      if (tokens.length > 0) this.#learnTokens(this.#townModel, [...tokens, "神じん", "社じゃ"]);
    }
  }

  /**
   * Returns the plausible readings of `name`, likeliest first. With `approximateReading`, taken from
   * a romanized name, returns only readings that sound like it; there may be none.
   */
  deriveReadings(name: string, nearbyTowns: Town[], approximateReading?: string): string[] {
    const text = splitCharacters(name).join("");
    const pairBonuses = this.#createPairBonuses(text, nearbyTowns);
    const expectedKey = approximateReading && getPronunciationKey(approximateReading);
    let beam: Hypothesis[] = [{ history: INITIAL_HISTORY, reading: "", score: 0 }];
    // The models know single names, so each name in 八幡神社稲荷神社 ends by itself.
    for (const character of text.replace(/・|(?<=神社)(?=[^・])|$/g, END_TOKEN)) {
      const hypotheses: Hypothesis[] = [];
      for (const hypothesis of beam) {
        hypotheses.push(...this.#extendHypothesis(hypothesis, character, pairBonuses));
      }
      const matchingHypotheses = expectedKey
        ? hypotheses.filter(({ reading }) => expectedKey.startsWith(getPronunciationKey(reading)))
        : hypotheses;
      beam = selectBest(matchingHypotheses, BEAM_SCORE_MARGIN).slice(0, BEAM_WIDTH);
    }
    const readings = selectBest(beam, ALTERNATIVE_SCORE_MARGIN)
      .map(({ reading }) => reading)
      .filter((reading) => !expectedKey || getPronunciationKey(reading) === expectedKey);
    return [...new Set(readings)].slice(0, MAXIMUM_READING_COUNT);
  }

  /** Starts as the dictionary's readings; learning adds irregular ones. */
  #getCandidates(character: string): Map<string, Candidate> {
    const candidates =
      this.#candidatesByCharacter.get(character) ??
      new Map(
        Array.from(getReadingCosts(character), ([kana, cost]) => {
          const priorProbability = cost === 0 ? DICTIONARY_PRIOR : VARIANT_PRIOR;
          return [kana, { token: character + kana, kana, priorProbability }];
        }),
      );
    this.#candidatesByCharacter.set(character, candidates);
    return candidates;
  }

  #learnTokens(model: NgramModel, tokens: string[]): void {
    model.addSequence([...tokens, END_TOKEN]);
    for (const token of tokens) {
      const [character = ""] = token;
      const kana = token.slice(character.length);
      const candidates = this.#getCandidates(character);
      if (kana !== "" && !isKanaText(character) && !candidates.has(kana)) {
        candidates.set(kana, { token, kana, priorProbability: VARIANT_PRIOR });
      }
    }
  }

  #createPairBonuses(name: string, nearbyTowns: Town[]): PairBonuses {
    const pairBonuses: PairBonuses = new Map();
    function addPairs(tokens: string[], bonus: number): void {
      for (const [index, token] of tokens.entries()) {
        const nextToken = tokens[index + 1];
        if (nextToken === undefined || !name.includes(token.charAt(0))) continue;
        const bonuses = pairBonuses.get(token) ?? new Map<string, number>();
        pairBonuses.set(token, bonuses.set(nextToken, bonus));
      }
    }
    for (const word of this.#tokenize(name)) {
      if (word.reading) addPairs(convertToTokens(word), DICTIONARY_WORD_BONUS);
    }
    for (const town of nearbyTowns) {
      addPairs(this.#tokensByTown.get(town.name + town.kana) ?? [], NEARBY_TOWN_BONUS);
    }
    return pairBonuses;
  }

  #extendHypothesis(
    { history, reading, score }: Hypothesis,
    character: string,
    pairBonuses: PairBonuses,
  ): Hypothesis[] {
    const predictShrineToken = this.#shrineModel.createPredictor(history);
    const predictTownToken = this.#townModel.createPredictor(history);
    const [, lastToken] = history;
    const bonuses = pairBonuses.get(lastToken);
    const candidates = [...this.#getCandidates(character).values()].filter((candidate) =>
      canFollow(lastToken, candidate),
    );
    return candidates.map(({ token, kana, priorProbability }) => {
      const probability =
        SHRINE_MODEL_WEIGHT * predictShrineToken(token, priorProbability) +
        (1 - SHRINE_MODEL_WEIGHT) * predictTownToken(token, priorProbability);
      return {
        history: token === END_TOKEN ? INITIAL_HISTORY : [lastToken, token],
        reading: reading + kana,
        score: score + Math.log(probability) + (bonuses?.get(token) ?? 0),
      };
    });
  }
}
