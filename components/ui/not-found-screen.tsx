import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

/** For an unknown link or id. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <StackHeader />
      <EmptyState
        icon="sign-direction"
        title={t("error.notFound.title")}
        message={t("error.notFound.message")}
      >
        <Button label={t("error.notFound.action")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
