import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/hooks/use-announcement";

type FailureScreenProps = { cause: "startup" | "unexpected"; onRetry(): void };

/** Replaces the whole app when it cannot go on. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`error.${cause}.title`);
  useAnnouncement(title);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <SafeAreaView edges={["top"]} />
      <EmptyState icon="alert-circle-outline" title={title} message={t(`error.${cause}.message`)}>
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
