import { describe, expect, it } from "vitest";
import { getNameKey } from "../../src/catalogue/names/fold-name.js";
import { parseLabel } from "../../src/catalogue/names/parse-label.js";

describe("parseLabel", () => {
  it.each([
    ["青空神社 (Aozora Jinja)", "青空神社", ["Aozora Jinja"]],
    ["Aozora Shrine 青空神社", "青空神社", ["Aozora Shrine"]],
    ["Aozora Shrine (青空神社)", "青空神社", ["Aozora Shrine"]],
    ["青空神社（山川明神）", "青空神社", ["山川明神"]],
    ["青空神社;山川稲荷", "青空神社", ["山川稲荷"]],
    ["青空神社 山川神社 森神社", "青空神社", ["山川神社", "森神社"]],
  ])("turns the other name in %s into an alias", (label, name, aliases) => {
    expect(parseLabel(label)).toMatchObject({ kind: "shrine", name, aliases });
  });

  it.each(["青空(あおぞら)神社", "青空神社（あおぞらじんじゃ）", "青空神社(アオゾラジンジャ)"])(
    "turns the kana in %s into a reading",
    (label) => {
      expect(parseLabel(label)).toMatchObject({ name: "青空神社", readings: ["あおぞらじんじゃ"] });
    },
  );

  it.each([
    "青空神社 (山川市)",
    "青空神社[注 4]",
    "青空神社（山川",
    "青空神社」",
    "青空　神社",
    "郷社青空神社",
    "山川城址・青空神社",
    "青空神社神社",
    "山川神宮摂社青空神社",
  ])("drops the note in %s", (label) => {
    expect(parseLabel(label)).toMatchObject({ name: "青空神社", aliases: [] });
  });

  it("keeps the designation of a second site in the name", () => {
    expect(parseLabel("青空神社 ( 奥宮 )").name).toBe("青空神社奥宮");
  });

  it.each([
    "青空神社 本殿",
    "青空神社拜殿",
    "青空神社社務所兼拝殿",
    "青空神社一の鳥居",
    "青空神社宝物館",
    "青空神社事代主神",
  ])("reads %s as a building of its shrine", (label) => {
    expect(parseLabel(label)).toMatchObject({ kind: "building", name: "青空神社" });
  });

  it.each([
    "",
    "本殿",
    "手水舎",
    "神社",
    "祠",
    "Shinto shrine",
    "青空山",
    "Q123",
    "寺社",
    "村社",
    "○山神社",
  ])("finds no shrine name in '%s'", (label) => {
    expect(parseLabel(label)).toMatchObject({ kind: "unnamed", name: "" });
  });

  it.each([
    "青空寺",
    "青空古墳",
    "青空親王御陵",
    "青空観音堂",
    "青空神社跡",
    "青空神社御旅所",
    "青空神社奉拝所",
    "お不動様",
  ])("reads %s as something other than a shrine", (label) => {
    expect(parseLabel(label).kind).toBe("other");
  });

  it.each(["寺山神社", "青空稲荷大明神", "青空弁財天", "青空大社東京分祠", "青空神社奥の院"])(
    "accepts %s as a shrine",
    (label) => {
      expect(parseLabel(label)).toMatchObject({ kind: "shrine", name: label });
    },
  );
});

describe("getNameKey", () => {
  it.each([
    ["嚴嶋神社", "厳島神社"],
    ["鶴ケ岡八幡宮", "鶴岡八幡宮"],
    ["正一位稲荷大明神", "稲荷大明神"],
  ])("is equal for %s and %s", (first, second) => {
    expect(getNameKey(first)).toBe(getNameKey(second));
  });
});
