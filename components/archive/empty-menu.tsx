import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useBackup } from "@/hooks/account/use-backup";

/** The menu of a phone with no data, which offers each way to restore it. */
export function EmptyMenu({ onImport }: { onImport(): void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isSignedIn } = useBackup();
  const wording = isSignedIn ? "empty" : "newPhone";
  return (
    <EmptyState title={t(`archive.${wording}.title`)} message={t(`archive.${wording}.message`)}>
      <Button icon="tray-arrow-down" label={t("archive.import.action")} onPress={onImport} />
      {!isSignedIn && (
        // Replacing this screen makes sign-in return to the tab that shows the restored data.
        <Button
          variant="secondary"
          icon="login"
          label={t("archive.newPhone.signIn")}
          onPress={() => router.replace("/sign-in")}
        />
      )}
    </EmptyState>
  );
}
