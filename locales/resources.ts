import en from "@/locales/en.json";
import ja from "@/locales/ja.json";

export const RESOURCES = { en: { translation: en }, ja: { translation: ja } };
