import type { Word } from "./tokenizer.js";

/** Words whose usual reading in shrine names differs from that of towns or the dictionary. */
export const CONVENTIONAL_WORDS: Word[] = [
  { name: "神明", reading: "しんめい" },
  { name: "八幡", reading: "はちまん" },
  { name: "天満", reading: "てんまん" },
  { name: "貴船", reading: "きふね" },
  { name: "弁財天", reading: "べんざいてん" },
  { name: "天照皇", reading: "てんしょうこう" },
  { name: "熊野宮", reading: "くまのぐう" },
  { name: "権現宮", reading: "ごんげんぐう" },
];

/** Words that shrine names read in one way only, and that few known readings contain. */
export const FIXED_WORDS: Word[] = [
  { name: "天王", reading: "てんのう" },
  { name: "招魂", reading: "しょうこん" },
  { name: "護国", reading: "ごこく" },
  { name: "分院", reading: "ぶんいん" },
  { name: "総社宮", reading: "そうじゃぐう" },
  { name: "保食", reading: "うけもち" },
  { name: "胡子", reading: "えびす" },
  { name: "海津見", reading: "わたつみ" },
  { name: "天御中主", reading: "あめのみなかぬし" },
  { name: "天之御中主", reading: "あめのみなかぬし" },
];
