import type { AxiosInstance } from "axios";

import {
  deleteRemoteAccount,
  deleteSession,
  postCodeRequest,
  postCodeVerification,
} from "@/api/account-api";
import { isValidCode, isValidEmail, normalizeCode, normalizeEmail } from "@/model/credentials";
import type { Language } from "@/model/language";
import type { TokenStorage } from "@/platform/device-services";
import type { Store } from "@/store/store";
import { endSession, getAccount, startSession } from "@/store/sync/account";
import { countUserData, deleteLocalData, type UserDataCounts } from "@/store/user-data";
import { AccountError, convertAccountErrors } from "@/sync/account-error";

type LocalDataChoice = "upload" | "delete" | "cancel";

/** `previousEmail` is the address being signed in if its account was deleted and is now new. */
export type ChooseLocalData = (localData: {
  previousEmail: string;
  counts: UserDataCounts;
}) => Promise<LocalDataChoice>;

/** The requests throw `AccountError`. */
export type AccountActions = {
  requestCode(email: string, language: Language): Promise<void>;
  /** Calls `chooseLocalData` before anything is uploaded if another account owns local data. */
  verifyCode(
    email: string,
    code: string,
    chooseLocalData: ChooseLocalData,
  ): Promise<"signedIn" | "cancelled">;
  /** Works offline and when already signed out. The backup stays either way. */
  signOut(options: { keepLocalData: boolean }): Promise<void>;
  /** Deletes the local data only after the server has confirmed that the account is gone. */
  deleteAccount(): Promise<void>;
};

type AccountDependencies = {
  store: Store;
  http: AxiosInstance;
  tokenStorage: TokenStorage;
  /** Runs `callback` while no sync runs, so that no request outlives its session. */
  changeSession(callback: () => Promise<void>): Promise<void>;
};

async function chooseForeignData(
  store: Store,
  subject: string,
  chooseLocalData: ChooseLocalData,
): Promise<LocalDataChoice> {
  const previous = await getAccount(store.database.reader);
  if (!previous || previous.subject === subject) return "upload";
  const counts = await countUserData(store.database.reader);
  const hasData = counts.visitCount + counts.savedShrineCount + counts.customShrineCount > 0;
  return hasData ? chooseLocalData({ previousEmail: previous.email, counts }) : "upload";
}

export function createAccountActions(dependencies: AccountDependencies): AccountActions {
  const { store, http, tokenStorage, changeSession } = dependencies;

  /** Does not wait or fail: the token is already gone from the device. */
  function revokeToken(token: string): void {
    deleteSession({ http, token }).catch(() => undefined);
  }

  return {
    async requestCode(emailText, language) {
      const email = normalizeEmail(emailText);
      if (!isValidEmail(email)) throw new AccountError("invalidEmail");
      await convertAccountErrors(postCodeRequest({ http }, email, language), "invalidEmail");
    },

    async verifyCode(emailText, codeText, chooseLocalData) {
      const email = normalizeEmail(emailText);
      const code = normalizeCode(codeText);
      if (!isValidCode(code)) throw new AccountError("invalidCode");
      const { token, subject } = await convertAccountErrors(
        postCodeVerification({ http }, email, code),
        "invalidCode",
      );

      const choice = await chooseForeignData(store, subject, chooseLocalData);
      if (choice === "cancel") {
        revokeToken(token);
        return "cancelled";
      }
      await changeSession(async () => {
        // No interruption may leave the new token beside the previous account's active session.
        await (choice === "delete"
          ? deleteLocalData(store)
          : endSession(store.database, "signedOut"));
        await tokenStorage.setToken(token);
        await startSession(store, { subject, email });
      });
      return "signedIn";
    },

    signOut: ({ keepLocalData }) =>
      changeSession(async () => {
        // Signing out is the only way to replace a token that the keychain cannot decrypt.
        const token = await tokenStorage.getToken().catch(() => null);
        await (keepLocalData ? endSession(store.database, "signedOut") : deleteLocalData(store));
        await tokenStorage.deleteToken();
        if (token !== null) revokeToken(token);
      }),

    deleteAccount: () =>
      changeSession(async () => {
        const token = await tokenStorage.getToken();
        if (token === null) throw new AccountError("sessionExpired");
        await convertAccountErrors(deleteRemoteAccount({ http, token }));
        await deleteLocalData(store);
        await tokenStorage.deleteToken();
      }),
  };
}
