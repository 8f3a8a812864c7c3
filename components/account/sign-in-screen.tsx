import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CodeStep } from "@/components/account/code-step";
import { EmailStep } from "@/components/account/email-step";
import { StackHeader } from "@/components/ui/headers";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { useSignIn } from "@/hooks/account/use-sign-in";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { codeRequest } = signIn;
  return (
    <Screen>
      <StackHeader isModal title={t("signIn.action")} />
      <ScrollContent>
        {codeRequest === null ? (
          <EmailStep signIn={signIn} />
        ) : (
          // The key empties the field and restarts the countdown for each new code.
          <CodeStep key={codeRequest.resendAt} signIn={signIn} request={codeRequest} />
        )}
      </ScrollContent>
    </Screen>
  );
}
