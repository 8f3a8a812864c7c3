/** The two tokens before the next one, oldest first. */
export type History = [string, string];

type Context = { totalCount: number; tokenCounts: Map<string, number> };

export const INITIAL_HISTORY: History = ["^", "^"];

/** Shortest first: no context, the last token, the last two tokens. */
function listContextKeys([olderToken, lastToken]: History): string[] {
  return ["", lastToken, olderToken + lastToken];
}

/** A trigram model over string tokens, with Witten-Bell smoothing. */
export class NgramModel {
  readonly #contexts = new Map<string, Context>();

  addSequence(tokens: string[]): void {
    let history = INITIAL_HISTORY;
    for (const token of tokens) {
      for (const key of listContextKeys(history).reverse()) {
        const context: Context = this.#contexts.get(key) ?? {
          totalCount: 0,
          tokenCounts: new Map(),
        };
        const count = context.tokenCounts.get(token) ?? 0;
        context.totalCount += 1;
        context.tokenCounts.set(token, count + 1);
        this.#contexts.set(key, context);
        // As in Kneser-Ney smoothing, a shorter context counts the distinct longer ones. Otherwise
        // the thousands of 神社 would make 社 read じゃ after every character.
        if (count > 0) break;
      }
      history = [history[1], token];
    }
  }

  /** Returns a function giving the probability that a token follows `history`. */
  createPredictor(history: History): (token: string, priorProbability: number) => number {
    const contexts = listContextKeys(history)
      .map((key) => this.#contexts.get(key))
      .filter((context) => context !== undefined);
    return (token, priorProbability) => {
      let probability = priorProbability;
      for (const { totalCount, tokenCounts } of contexts) {
        const count = tokenCounts.get(token) ?? 0;
        probability = (count + tokenCounts.size * probability) / (totalCount + tokenCounts.size);
      }
      return probability;
    };
  }
}
