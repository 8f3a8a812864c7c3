import type { Town } from "../sources/parse-towns.js";
import { alignReading, splitCharacters } from "./align-reading.js";
import { END_TOKEN, searchReadings, type ScoredToken } from "./beam-search.js";
import { getReadingCosts, isKanaText } from "./character-readings.js";
import { katakanaToHiragana } from "./known-reading.js";
import { NgramModel, type History } from "./ngram-model.js";
import { CONVENTIONAL_WORDS, FIXED_WORDS } from "./shrine-words.js";
import type { Tokenize, Word } from "./tokenizer.js";

type Candidate = Omit<ScoredToken, "score"> & { priorProbability: number };

/** Two adjacent tokens whose reading has evidence outside the models, and the score it adds. */
type PairBonus = { firstToken: string; secondToken: string; bonus: number };

const SHRINE_MODEL_WEIGHT = 0.7;
const DICTIONARY_PRIOR = 1e-4;
const VARIANT_PRIOR = 1e-5;
const NEARBY_TOWN_BONUS = 6;
const DICTIONARY_WORD_BONUS = 1.5;
const CONVENTIONAL_WORD_BONUS = 3;
const DESIGNATION_TOKENS = ["神じん", "社じゃ"];

function convertToTokens({ name, reading }: Word): string[] {
  return (alignReading(name, reading) ?? []).map((unit) => unit.character + unit.reading);
}

/** "大字山田町" lends its name to a shrine as "山田". */
function convertTownName(name: string, kana: string): string[] {
  const reading = katakanaToHiragana(kana).replace(/^おおあざ| /g, "");
  if (!isKanaText(reading)) return [];
  return convertToTokens({
    name: name.replace(/^大?字|(?<=..)町$/g, ""),
    reading: /..町$/.test(name) ? reading.replace(/(ちょう|まち)$/, "") : reading,
  });
}

function listPairBonuses(tokens: string[], text: string, bonus: number): PairBonus[] {
  const pairs: PairBonus[] = [];
  let firstToken = "";
  for (const secondToken of tokens) {
    if (firstToken !== "" && text.includes(firstToken.charAt(0) + secondToken.charAt(0))) {
      pairs.push({ firstToken, secondToken, bonus });
    }
    firstToken = secondToken;
  }
  return pairs;
}

function listWordBonuses(words: Word[], text: string, bonus: number): PairBonus[] {
  return words
    .filter(({ name, reading }) => reading !== "" && text.includes(name))
    .flatMap((word) => listPairBonuses(convertToTokens(word), text, bonus));
}

/** Returns the only token for each character of the fixed words in `text`. */
function getFixedTokens(text: string): Map<string, ScoredToken[]> {
  return new Map(
    FIXED_WORDS.filter(({ name }) => text.includes(name))
      .flatMap(({ name, reading }) => alignReading(name, reading) ?? [])
      .map(({ character, reading }) => [
        character,
        [{ token: character + reading, kana: reading, score: 0 }],
      ]),
  );
}

/** A kanji doubles only some consonants, and adds no の before a written one (子ノ神). */
function getForbiddenTokens(lastToken: string): RegExp | undefined {
  if (/^[^っッ].*っ$/u.test(lastToken)) return /^.(?![かきくけこさしすせそたちつてとぱぴぷぺぽ])/u;
  return /^..+の$/u.test(lastToken) ? /^[のノ之乃]の$/ : undefined;
}

/**
 * Derives readings of shrine names. Known shrine readings and town readings are aligned character
 * by character and counted in two trigram models. A beam search then finds the likeliest readings,
 * preferring the way that nearby towns and dictionary words read the same pair of characters.
 */
export class ReadingModel {
  readonly #shrineModel = new NgramModel();
  readonly #townModel = new NgramModel();
  readonly #tokensByTownName = new Map<string, string[]>();
  readonly #candidatesByCharacter = new Map<string, Candidate[]>();
  readonly #cachedReadings = new Map<string, string[]>();
  readonly #tokenize: Tokenize;

  constructor(towns: Town[], tokenize: Tokenize) {
    this.#tokenize = tokenize;
    for (const town of towns) {
      this.#learnTownName(town.name, town.kana);
      this.#learnTownName(town.municipality, town.municipalityKana);
    }
  }

  learnReading(word: Word): void {
    this.#learnTokens(this.#shrineModel, convertToTokens(word));
    this.#cachedReadings.clear();
  }

  /** See `searchReadings` for the result and for `approximateReading`. */
  deriveReadings(name: string, nearbyTowns: Town[], approximateReading?: string): string[] {
    const text = splitCharacters(name).join("");
    const townKeys = new Set(
      nearbyTowns.flatMap((town) => [
        town.name + town.kana,
        town.municipality + town.municipalityKana,
      ]),
    );
    const townBonuses = [...townKeys].flatMap((key) =>
      listPairBonuses(this.#tokensByTownName.get(key) ?? [], text, NEARBY_TOWN_BONUS),
    );
    // Half of all shrines share their name with another.
    const cacheKey = JSON.stringify([text, townBonuses, approximateReading]);
    const cachedReadings = this.#cachedReadings.get(cacheKey);
    if (cachedReadings) return cachedReadings;

    const pairBonuses = [
      ...townBonuses,
      ...listWordBonuses(CONVENTIONAL_WORDS, text, CONVENTIONAL_WORD_BONUS),
      ...listWordBonuses(this.#tokenize(text), text, DICTIONARY_WORD_BONUS),
    ];
    const fixedTokens = getFixedTokens(text);
    const readings = searchReadings(
      text,
      (history, character) =>
        fixedTokens.get(character) ?? this.#scoreTokens(history, character, pairBonuses),
      approximateReading,
    );
    this.#cachedReadings.set(cacheKey, readings);
    return readings;
  }

  #learnTownName(name: string, kana: string): void {
    if (this.#tokensByTownName.has(name + kana)) return;
    const tokens = convertTownName(name, kana);
    this.#tokensByTownName.set(name + kana, tokens);
    // As the name of a shrine, so that both models expect the same word endings.
    if (tokens.length > 0) this.#learnTokens(this.#townModel, [...tokens, ...DESIGNATION_TOKENS]);
  }

  #learnTokens(model: NgramModel, tokens: string[]): void {
    model.addSequence([...tokens, END_TOKEN]);
    for (const token of tokens) {
      const [character = ""] = token;
      const kana = token.slice(character.length);
      const candidates = this.#getCandidates(character);
      if (kana === "" || isKanaText(character)) continue;
      if (!candidates.some((candidate) => candidate.token === token)) {
        candidates.push({ token, kana, priorProbability: VARIANT_PRIOR });
      }
    }
  }

  /** Starts as the dictionary's readings; learning adds irregular ones. */
  #getCandidates(character: string): Candidate[] {
    const candidates =
      this.#candidatesByCharacter.get(character) ??
      Array.from(getReadingCosts(character), ([kana, cost]) => ({
        token: character + kana,
        kana,
        priorProbability: cost === 0 ? DICTIONARY_PRIOR : VARIANT_PRIOR,
      }));
    this.#candidatesByCharacter.set(character, candidates);
    return candidates;
  }

  #scoreTokens(history: History, character: string, pairBonuses: PairBonus[]): ScoredToken[] {
    const predictShrineToken = this.#shrineModel.createPredictor(history);
    const predictTownToken = this.#townModel.createPredictor(history);
    const [, lastToken] = history;
    const bonuses = pairBonuses.filter(({ firstToken }) => firstToken === lastToken);
    const forbiddenTokens = getForbiddenTokens(lastToken);
    return this.#getCandidates(character)
      .filter(({ token }) => !forbiddenTokens?.test(token))
      .map(({ token, kana, priorProbability }) => {
        const probability =
          SHRINE_MODEL_WEIGHT * predictShrineToken(token, priorProbability) +
          (1 - SHRINE_MODEL_WEIGHT) * predictTownToken(token, priorProbability);
        const bonus = bonuses.find(({ secondToken }) => secondToken === token)?.bonus ?? 0;
        return { token, kana, score: Math.log(probability) + bonus };
      });
  }
}
