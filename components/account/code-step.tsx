import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { StepHeading } from "@/components/ui/step-heading";
import { TextField } from "@/components/ui/text-field";
import { SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useCountdown } from "@/hooks/account/use-countdown";
import type { CodeRequest, SignIn } from "@/hooks/account/use-sign-in";
import { isValidCode, normalizeCode } from "@/model/credentials";

type CodeStepProps = { signIn: SignIn; request: CodeRequest };

export function CodeStep({ signIn, request: { email, resendAt } }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const seconds = useCountdown(resendAt);

  function changeCode(text: string): void {
    setCode(text);
    signIn.clearError();
    // A complete code is sent at once, whether typed, pasted or filled in by the system.
    if (isValidCode(normalizeCode(text))) signIn.verifyCode(email, text);
  }

  return (
    <>
      <StepHeading
        icon="email-outline"
        title={t("signIn.code.title")}
        message={t("signIn.code.message", { email })}
      />
      <TextField
        autoFocus
        label={t("signIn.code.label")}
        placeholder="––––––"
        inputMode="numeric"
        autoComplete="one-time-code"
        error={signIn.errorMessage}
        style={styles.code}
        onChangeText={changeCode}
      />
      <Button
        label={t("signIn.action")}
        isBusy={signIn.isVerifying}
        onPress={() => signIn.verifyCode(email, code)}
      />
      <CardGroup>
        <ListRow
          icon="email-sync-outline"
          label={seconds > 0 ? t("signIn.code.resendIn", { seconds }) : t("signIn.code.resend")}
          isDisabled={seconds > 0 || signIn.isSending}
          onPress={() => signIn.sendCode(email)}
        />
        <ListRow
          icon="at"
          label={t("signIn.code.changeEmail")}
          isDisabled={signIn.isSending || signIn.isVerifying}
          onPress={signIn.changeEmail}
        />
      </CardGroup>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t("signIn.code.hint")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
  code: {
    fontSize: TYPOGRAPHY.largeTitle.fontSize,
    letterSpacing: SPACING.sm,
    textAlign: "center",
  },
});
