import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { StepHeading } from "@/components/ui/step-heading";
import { TextField } from "@/components/ui/text-field";
import { SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useCountdown } from "@/hooks/account/use-countdown";
import type { SignIn } from "@/hooks/account/use-sign-in";
import { isValidCode, normalizeCode, normalizeEmail } from "@/model/credentials";

type CodeStepProps = { signIn: SignIn; resendAt: number };

export function CodeStep({ signIn, resendAt }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const seconds = useCountdown(resendAt);

  function changeCode(text: string): void {
    setCode(text);
    // A complete code is sent at once, whether typed, pasted or filled in by the system.
    if (isValidCode(normalizeCode(text))) signIn.verifyCode(text);
  }

  return (
    <>
      <StepHeading
        icon="email-outline"
        title={t("signIn.code.title")}
        message={t("signIn.code.message", { email: normalizeEmail(signIn.email) })}
      />
      <TextField
        autoFocus
        label={t("signIn.code.label")}
        inputMode="numeric"
        autoComplete="one-time-code"
        error={signIn.errorMessage}
        style={styles.code}
        onChangeText={changeCode}
      />
      <Button
        label={t("signIn.action")}
        isBusy={signIn.isVerifying}
        onPress={() => signIn.verifyCode(code)}
      />
      <CardGroup>
        <ListRow
          icon="email-sync-outline"
          label={seconds > 0 ? t("signIn.code.resendIn", { seconds }) : t("signIn.code.resend")}
          isDisabled={seconds > 0 || signIn.isSending}
          onPress={signIn.sendCode}
        />
        <ListRow icon="at" label={t("signIn.code.changeEmail")} onPress={signIn.changeEmail} />
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: TYPOGRAPHY.largeTitle.fontSize,
    letterSpacing: SPACING.sm,
    textAlign: "center",
  },
});
