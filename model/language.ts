export const LANGUAGES = ["en", "ja"] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguagePreference = Language | "system";

/** Returns the preferred language, or for "system" the first supported one of the device's list. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== "system") return preference;
  const supportedCode = deviceLanguageCodes.find((code): code is Language =>
    LANGUAGES.some((language) => language === code),
  );
  return supportedCode ?? "en";
}

export function selectName(entry: { nameEn: string; nameJa: string }, language: Language): string {
  return language === "ja" ? entry.nameJa : entry.nameEn;
}

export function selectDescription(
  entry: { descriptionEn: string; descriptionJa: string },
  language: Language,
): string {
  return language === "ja" ? entry.descriptionJa : entry.descriptionEn;
}
