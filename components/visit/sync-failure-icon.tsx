import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { SyncState } from "@/model/visit";

/** Marks a visit whose backup failed, and renders nothing in any other state. */
export function SyncFailureIcon({ syncState }: { syncState: SyncState }): ReactElement | null {
  const { t } = useTranslation();
  if (syncState !== "failed") return null;
  return (
    <View accessible role="img" aria-label={t("visit.backupFailed.title")}>
      <Icon name="cloud-alert" size={18} color="error" />
    </View>
  );
}
