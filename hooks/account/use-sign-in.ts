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

export type SignIn = {
  email: string;
  /** Null on the email step. On the code step, when a new code may be requested. */
  resendAt: number | null;
  isSending: boolean;
  isVerifying: boolean;
  errorMessage: string | undefined;
  setEmail(email: string): void;
  sendCode(): void;
  verifyCode(code: string): void;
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
  const [email, setEmail] = useState(() => syncEngine.statusStore.getState().email ?? "");
  const [resendAt, setResendAt] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const errorHandlers = {
    onMutate: () => setErrorMessage(undefined),
    onError: (error: Error) => setErrorMessage(describeError(t, error)),
  };

  const chooseLocalData: ChooseLocalData = async ({ previousEmail, counts }) => {
    const choice = await dialogs.showDialog({
      title: t("signIn.otherData.title", { email: normalizeEmail(email) }),
      message: t("signIn.otherData.message", { previousEmail, counts: describeCounts(t, counts) }),
      cancelLabel: t("common.cancel"),
      actions: [
        { id: "delete", label: t("signIn.otherData.delete"), isDestructive: true },
        { id: "upload", label: t("signIn.otherData.upload") },
      ],
    });
    return choice ?? "cancel";
  };

  const sending = useMutation({
    mutationFn: () => syncEngine.requestCode(email, language),
    onSuccess: () => setResendAt(Date.now() + RESEND_DELAY_MS),
    ...errorHandlers,
  });
  const verification = useMutation({
    mutationFn: (code: string) => syncEngine.verifyCode(email, code, chooseLocalData),
    ...errorHandlers,
  });

  return {
    email,
    resendAt,
    isSending: sending.isPending,
    isVerifying: verification.isPending,
    errorMessage,
    setEmail,
    sendCode() {
      if (!sending.isPending) sending.mutate();
    },
    verifyCode(code) {
      if (verification.isPending) return;
      if (!isValidCode(normalizeCode(code))) setErrorMessage(t("signIn.error.incompleteCode"));
      // A callback given here does not run if the user has closed the screen meanwhile.
      else verification.mutate(code, { onSuccess: goBack });
    },
    changeEmail() {
      setErrorMessage(undefined);
      setResendAt(null);
    },
  };
}
