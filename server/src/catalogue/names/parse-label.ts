import { toHiragana } from "wanakana";
import { classifyName, isShrineName, type NameKind } from "./classify-name.js";

export type ParsedLabel = {
  kind: NameKind;
  /** Empty unless `kind` is `shrine` or `building`. */
  name: string;
  /** Unvalidated hiragana for `name`. */
  readings: string[];
  /** Other names of the shrine, in any script. */
  aliases: string[];
};

const BRACKETED_TEXT = /[([【〔「『<]([^()[\]【】〔〕「」『』<>]*)(?:[)\]】〕」』>]|$)/g;
const UNPAIRED_BRACKET = /[\p{Open_Punctuation}\p{Close_Punctuation}<>]/gu;
const INLINE_READING = /^[\p{Script=Han}ヶケノ]+\s*\(([ぁ-ゖー]+)\)\s*(神社|神宮|大社)$/u;
const LATIN_PHRASE = /\p{Script=Latin}[\p{Script=Latin}\d\s'’.,-]{3,}/gu;
const JAPANESE_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const KANA_TEXT = /^[ぁ-ゖァ-ヶー\s]+$/;
/** Three or more small shrines on one point; the first names the entry. */
const SHRINE_LIST = /神社.+神社.+神社/;
/** A rank, a heritage status, the head shrine in 熱田神宮摂社上知我麻神社, or the site in 山川城址・青空神社. */
const STATUS_PREFIX =
  /^(?:.*(?:文化財|境内社|[摂末]社|境内)|旧?[郷村県縣]社・?|式内社?|.+[跡址寺庵]・)(?=.{2,}[社宮]$)/;
/** These tell apart the sites of one shrine, so they stay in the name. */
const SITE_DESIGNATION = /^[奥里上中下前][宮社]$/;
const DESIGNATION_READINGS: Record<string, string> = {
  神社: "じんじゃ",
  神宮: "じんぐう",
  大社: "たいしゃ",
};

export function hasJapaneseScript(text: string): boolean {
  return JAPANESE_CHARACTER.test(text);
}

function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\p{Variation_Selector}\p{Format}]/gu, "")
    .replace(/[\s\p{Control}]+/gu, " ")
    .trim();
}

/** Returns the names in text such as "Unazuki Shrine 宇奈月神社" or "八幡宮/若宮", Japanese first. */
function splitNames(text: string): string[] {
  if (!hasJapaneseScript(text)) return [normalizeText(text)];
  const japaneseText = text
    .replace(LATIN_PHRASE, "")
    .replaceAll(" ", "")
    .replace("神社神社", "神社");
  const japaneseNames = japaneseText
    .split(SHRINE_LIST.test(japaneseText) ? /(?<=神社)[・/;,、]?/ : /[/;,、&]/)
    .map((name) => name.replace(STATUS_PREFIX, ""));
  const latinNames = (text.match(LATIN_PHRASE) ?? []).map(normalizeText);
  return [...japaneseNames.filter(hasJapaneseScript), ...latinNames];
}

/** Splits a source's label into the shrine's name and its extras. Notes and places are dropped. */
export function parseLabel(label: string): ParsedLabel {
  const text = normalizeText(label);
  const bracketedTexts = [...text.matchAll(BRACKETED_TEXT)].map((match) => match[1]?.trim() ?? "");
  const unbracketedText = text.replace(BRACKETED_TEXT, "").replace(UNPAIRED_BRACKET, "");
  const site = bracketedTexts.find((extra) => SITE_DESIGNATION.test(extra)) ?? "";
  const candidates = [unbracketedText, ...bracketedTexts].flatMap(splitNames);
  // "Kifune Shrine (貴船神社)" has its Japanese name in the brackets.
  const [firstName = ""] = candidates;
  const mainName = hasJapaneseScript(firstName)
    ? firstName
    : (candidates.filter(hasJapaneseScript).find(isShrineName) ?? firstName);
  const extras = candidates.filter((candidate) => candidate !== mainName);

  const { kind, name } = classifyName(mainName);
  const [, stemReading, designation = ""] = INLINE_READING.exec(text) ?? [];
  return {
    kind,
    name: name && name + site,
    readings: stemReading
      ? [`${stemReading}${DESIGNATION_READINGS[designation]}`]
      : extras.filter((extra) => KANA_TEXT.test(extra)).map((extra) => toHiragana(extra)),
    aliases: extras.filter((extra) => extra !== site && isShrineName(extra)),
  };
}
