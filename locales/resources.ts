import enAccount from "@/locales/en/account.json";
import enArchive from "@/locales/en/archive.json";
import enCommon from "@/locales/en/common.json";
import enFind from "@/locales/en/find.json";
import enJournal from "@/locales/en/journal.json";
import enPhoto from "@/locales/en/photo.json";
import enProgress from "@/locales/en/progress.json";
import enSettings from "@/locales/en/settings.json";
import enVisit from "@/locales/en/visit.json";
import jaAccount from "@/locales/ja/account.json";
import jaArchive from "@/locales/ja/archive.json";
import jaCommon from "@/locales/ja/common.json";
import jaFind from "@/locales/ja/find.json";
import jaJournal from "@/locales/ja/journal.json";
import jaPhoto from "@/locales/ja/photo.json";
import jaProgress from "@/locales/ja/progress.json";
import jaSettings from "@/locales/ja/settings.json";
import jaVisit from "@/locales/ja/visit.json";

const en = {
  ...enAccount,
  ...enArchive,
  ...enCommon,
  ...enFind,
  ...enJournal,
  ...enPhoto,
  ...enProgress,
  ...enSettings,
  ...enVisit,
};

const ja = {
  ...jaAccount,
  ...jaArchive,
  ...jaCommon,
  ...jaFind,
  ...jaJournal,
  ...jaPhoto,
  ...jaProgress,
  ...jaSettings,
  ...jaVisit,
};

export const RESOURCES = { en: { translation: en }, ja: { translation: ja } };
