import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { describeCounts } from "@/hooks/settings/describe-counts";
import { useGoBack } from "@/hooks/use-go-back";
import { useLanguage } from "@/hooks/use-language";
import { isValidCode, normalizeCode, normalizeEmail } from "@/model/credentials";
import { useServices } from "@/platform/services-context";
import type { ChooseLocalData } from "@/sync/account-actions";
import { AccountError } from "@/sync/account-error";

const RESEND_DELAY_MS = 30_000;

/** The address that the latest code went to, and when another code may be requested. */
export type CodeRequest = { email: string; resendAt: number };

export type SignIn = {
  /** Prefills the email step. */
  lastEmail: string;
  /** Null on the email step. */
  codeRequest: CodeRequest | null;
  isSending: boolean;
  isVerifying: boolean;
  errorMessage: string | undefined;
  sendCode(emailText: string): void;
  verifyCode(email: string, codeText: string): void;
  clearError(): void;
  changeEmail(): void;
};

function describeError(t: TFunction, error: Error): string {
  if (!(error instanceof AccountError) || error.code === "sessionExpired") {
    return t("signIn.error.unexpected");
  }
  const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
  return t(`signIn.error.${error.code}`, { minutes });
}

export function useSignIn(): SignIn {
  const { t } = useTranslation();
  const language = useLanguage();
  const goBack = useGoBack();
  const { dialogs } = useServices();
  const { syncEngine } = useRuntime();
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const clearError = (): void => setErrorMessage(undefined);
  const errorHandlers = {
    onMutate: clearError,
    onError: (error: Error) => setErrorMessage(describeError(t, error)),
  };

  const chooseLocalData: ChooseLocalData = async ({ previousEmail, counts }) => {
    const choice = await dialogs.showDialog({
      title: t("signIn.otherData.title"),
      message: t("signIn.otherData.message", {
        email: codeRequest?.email,
        previousEmail,
        counts: describeCounts(t, counts),
      }),
      cancelLabel: t("common.cancel"),
      actions: [
        { id: "delete", label: t("signIn.otherData.delete"), isDestructive: true },
        { id: "upload", label: t("signIn.otherData.upload") },
      ],
    });
    return choice ?? "cancel";
  };

  const sending = useMutation({
    mutationFn: (email: string) => syncEngine.requestCode(email, language),
    onSuccess: (_result, email) =>
      setCodeRequest({ email, resendAt: Date.now() + RESEND_DELAY_MS }),
    ...errorHandlers,
  });
  const verification = useMutation({
    mutationFn: ({ email, code }: { email: string; code: string }) =>
      syncEngine.verifyCode(email, code, chooseLocalData),
    ...errorHandlers,
  });

  return {
    lastEmail: sending.variables ?? syncEngine.statusStore.getState().email ?? "",
    codeRequest,
    isSending: sending.isPending,
    isVerifying: verification.isPending,
    errorMessage,
    sendCode(emailText) {
      if (!sending.isPending) sending.mutate(normalizeEmail(emailText));
    },
    verifyCode(email, codeText) {
      if (verification.isPending) return;
      const code = normalizeCode(codeText);
      if (!isValidCode(code)) setErrorMessage(t("signIn.error.incompleteCode"));
      // A callback given here does not run if the user has closed the screen meanwhile.
      else verification.mutate({ email, code }, { onSuccess: goBack });
    },
    clearError,
    changeEmail() {
      clearError();
      setCodeRequest(null);
    },
  };
}
