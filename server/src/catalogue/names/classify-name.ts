import { foldVariants } from "./fold-name.js";

/**
 * - `shrine`: names a shrine.
 * - `building`: names a building and its shrine, such as "太田山神社 本殿".
 * - `unnamed`: does not say which shrine it belongs to, such as "本殿" or "神社".
 * - `other`: a temple, tomb, monument, former site, outpost or list of shrines.
 */
export type NameKind = "shrine" | "building" | "unnamed" | "other";

const BUILDING_SUFFIX =
  /(?:(?:[東西]?御?本|[内外]?拝|社|幣|神楽)殿|本堂|社務所|手水[舎場]?|境内地?|(?:[一二三][のノ之]?|大)?鳥居|兼)+$/;

/** Whatever else follows a designation is a part of the shrine or a note: 田村神社甲冑堂. */
const NAME_BEFORE_SUFFIX = /^.+?(?:神社|神宮|大社|八幡宮|天満宮)/;

const GENERIC_NAME =
  /^(小?神社|お?宮|お?社|[小石]?祠|ほこら|大?明神|神様|氏神様?|寺社|[郷村県]社|御本尊|屋敷神|[摂末]社|境内社|[東西]?本宮|[奥里]宮|[本奥]社|(shinto |small )?shrine|jinja|無名.*|名称不明.*)$/i;

const OTHER_NAME =
  /(寺|会社|古墳|[陵墓廟碑像跡址趾]|跡地|[旧古]社地|廟所|旅所|遥拝殿|[遥参奉礼逢]拝所|駐車場|参道|入口|観音堂?|観世音|地蔵[尊堂]?|菩薩|如来|不動(?:[尊堂様]|さん)?|虚空蔵尊|明王|道場|[本支]部)$|^廃|^..十社$|^旧.*地$|合祀/;

/** A deity after the designation is a note: 住吉神社底筒男命. */
const NAME_WITH_DEITY = /神社.+[命尊神]$/;

/** Mappers write these for characters that they cannot read or type: ○山神社. */
const PLACEHOLDER = /[○□■〓?…]|\.\./;

const SHRINE_ENDING =
  /([社宮神命尊祠戎様]|権現堂?|稲荷[山堂閣]?|八幡|神明|山王|天[王皇]|王子|[竜神]王|弁[財才]?天[女堂]?|大六天|尊天|金[比毘]羅|恵比[寿須]|鎮守|御岳|拝所|合殿|いなり|えびす|じんじゃ|さま|さん)$/;

/** A second site or a branch is visited by itself: 石穴神社奥の院, 出雲大社東京分祠. */
const BRANCH_NAME = /(神社|神宮|大社|八幡宮|天満宮).*(奥[のノ之]?院|分[祠祀院]|教会|支所|社壇)$/;

const LATIN_SHRINE_ENDING = /(shrine|jinjy?a|sha|g[uū]|inari)$/i;

export function isShrineName(name: string): boolean {
  const foldedName = foldVariants(name);
  return (
    [SHRINE_ENDING, BRANCH_NAME, LATIN_SHRINE_ENDING].some((pattern) => pattern.test(foldedName)) &&
    ![GENERIC_NAME, OTHER_NAME, NAME_WITH_DEITY, PLACEHOLDER].some((pattern) =>
      pattern.test(foldedName),
    )
  );
}

/** Returns the kind of `name`, and the name of the shrine that it is or belongs to. */
export function classifyName(name: string): { kind: NameKind; name: string } {
  if (isShrineName(name)) return { kind: "shrine", name };
  const foldedName = foldVariants(name);
  if (OTHER_NAME.test(foldedName)) return { kind: "other", name: "" };
  const shrineName = [
    foldedName.replace(BUILDING_SUFFIX, ""),
    NAME_BEFORE_SUFFIX.exec(foldedName)?.[0] ?? "",
  ].find(isShrineName);
  return shrineName
    ? { kind: "building", name: [...name].slice(0, [...shrineName].length).join("") }
    : { kind: "unnamed", name: "" };
}
