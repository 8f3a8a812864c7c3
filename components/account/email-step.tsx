import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { StepHeading } from "@/components/ui/step-heading";
import { TextField } from "@/components/ui/text-field";
import type { SignIn } from "@/hooks/account/use-sign-in";

export function EmailStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const [initialEmail] = useState(signIn.lastEmail);
  const [emailText, setEmailText] = useState(initialEmail);
  const sendCode = (): void => signIn.sendCode(emailText);

  function changeEmailText(text: string): void {
    setEmailText(text);
    signIn.clearError();
  }

  return (
    <>
      <StepHeading
        icon="cloud-upload-outline"
        title={t("signIn.email.title")}
        message={t("signIn.email.message")}
      />
      <TextField
        autoFocus
        label={t("signIn.email.label")}
        defaultValue={initialEmail}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        error={signIn.errorMessage}
        onChangeText={changeEmailText}
        onSubmitEditing={sendCode}
      />
      <Button label={t("signIn.email.submit")} isBusy={signIn.isSending} onPress={sendCode} />
    </>
  );
}
