import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import kuromoji from "kuromoji";
import { toHiragana } from "wanakana";

/** `reading` is empty for a word that the dictionary lacks. */
export type Word = { name: string; reading: string };

export type Tokenize = (text: string) => Word[];

export async function loadTokenizer(): Promise<Tokenize> {
  const packageFile = createRequire(import.meta.url).resolve("kuromoji/package.json");
  const builder = kuromoji.builder({ dicPath: path.join(path.dirname(packageFile), "dict") });
  const tokenizer = await promisify(builder.build.bind(builder))();
  return (text) =>
    tokenizer
      .tokenize(text)
      .map((token) => ({ name: token.surface_form, reading: toHiragana(token.reading ?? "") }));
}
