// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { RESOURCES } from "@/locales/resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
    keySeparator: false;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: "en",
  fallbackLng: "en",
  keySeparator: false,
  initAsync: false,
  // React Native renders text, not HTML, so escaping would show entities.
  interpolation: { escapeValue: false },
});
