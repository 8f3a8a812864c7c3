/** Pairs of an old or variant character and the form that it is compared as. */
const VARIANT_PAIRS = `
  國国 縣県 嚴厳 巌厳 巖厳 嶋島 嶌島 﨑崎 嵜崎 髙高 濱浜 濵浜 澤沢 瀧滝 龍竜 櫻桜 廣広 彌弥 鹽塩 竈竃
  劔剣 劒剣 剱剣 劍剣 釼剣 嶽岳 峯峰 冨富 淺浅 禮礼 與与 眞真 惠恵 榮栄 壽寿 寶宝 寳宝 豐豊 德徳 邊辺
  邉辺 齋斎 齊斉 賣売 稻稲 穗穂 靈霊 總総 舊旧 萬万 來来 會会 將将 樂楽 氣気 圓円 驛駅 鐵鉄 關関 雜雑
  戀恋 竝並 辨弁 辯弁 拜拝 姬姫 靇龗 衹祇 祗祇 鬚髭 髯髭 簑蓑 讚讃 阪坂 埜野 舘館 槇槙 條条 藏蔵 龜亀
  盞戔 鳴嗚 曾曽 黑黒 瀨瀬 淵渕 嶺峰 檜桧 籠篭 藪薮 爲為 實実 兒児 應応 當当 滿満 權権 觀観 靜静 顯顕
  醫医 驗験 髮髪 攝摂 奧奥 內内 𠮷吉 俱倶 鷄鶏 蠶蚕 號号 臺台 莊荘 巢巣 溫温 淸清 靑青 獻献 遙遥 敎教
  體体 禰祢 繩縄 ケヶ ヵヶ
`;

const STANDARD_FORMS = new Map(
  VARIANT_PAIRS.trim()
    .split(/\s+/)
    .map((pair) => [...pair] as [string, string]),
);

/** Replaces each variant character with its standard form, one for one. */
export function foldVariants(text: string): string {
  return Array.from(text, (character) => STANDARD_FORMS.get(character) ?? character).join("");
}

/** Returns a key that is equal for spellings of one name: 鶴ヶ岡八幡宮 and 鶴岡 八幡宮. */
export function getNameKey(name: string): string {
  return foldVariants(name).replace(/^正一位|[\s・ヶがノの之]/g, "");
}

/** Returns the name key without its designation, which is equal for 八幡宮 and 八幡神社. */
export function getStemKey(name: string): string {
  const nameKey = getNameKey(name);
  const stemKey = nameKey.replace(/(大?神社|大?神宮|大社|大?明神|大?権現|大神|宮|社)$/, "");
  return stemKey || nameKey;
}
