import { RESOURCES } from "@/locales/resources";
import { resolveLanguage } from "@/model/language";

test("Japanese has every English key, less the singular forms that it does not use", () => {
  const englishKeys = Object.keys(RESOURCES.en.translation).filter((key) => !key.endsWith("_one"));

  expect(Object.keys(RESOURCES.ja.translation).sort()).toEqual(englishKeys.sort());
});

test.each([
  [["ja", "en"], "ja"],
  [["fr", "ja"], "ja"],
  [["fr", null], "en"],
])("the device languages %j give %s", (deviceLanguageCodes, expected) => {
  expect(resolveLanguage("system", deviceLanguageCodes)).toBe(expected);
});

test("the language setting wins over the device's", () => {
  expect(resolveLanguage("en", ["ja"])).toBe("en");
});
