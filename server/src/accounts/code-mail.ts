import type { Mail } from "./mailer.js";

export const LANGUAGES = ["en", "ja"] as const;

export type Language = (typeof LANGUAGES)[number];

export function composeCodeMail(code: string, lifetimeMinutes: number, language: Language): Mail {
  if (language === "ja") {
    return {
      subject: "【やしろ】確認コードのお知らせ",
      text: [
        `確認コード：${code}`,
        `やしろのアプリにこのコードを入力してください。有効期限は${lifetimeMinutes}分です。`,
        "お心当たりがない場合は、このメールを破棄してください。コードは他の人に教えないでください。",
      ].join("\n\n"),
    };
  }
  return {
    subject: "Your Yashiro sign-in code",
    text: [
      `Your sign-in code is ${code}`,
      `Enter it in the Yashiro app within ${lifetimeMinutes} minutes.`,
      "If you didn't ask for a code, you can ignore this email. Don't share the code with anyone.",
    ].join("\n\n"),
  };
}
