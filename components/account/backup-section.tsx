import { useIsFocused, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CardGroup } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { SPACING, type ColorName } from "@/constants/theme";
import type { BackupSummary } from "@/hooks/account/backup-summary";
import { useBackup } from "@/hooks/account/use-backup";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsTextLarge } from "@/hooks/use-is-text-large";

const ICONS: Record<BackupSummary["kind"], { name: IconName; color: ColorName }> = {
  off: { name: "cloud-off-outline", color: "textSecondary" },
  done: { name: "cloud-check", color: "accent" },
  uploading: { name: "cloud-upload", color: "accent" },
  downloading: { name: "cloud-download", color: "accent" },
  waiting: { name: "cloud-clock-outline", color: "textSecondary" },
  problem: { name: "cloud-alert", color: "error" },
};

function StatusRow({ summary }: { summary: BackupSummary }): ReactElement {
  const { kind, title, detail, fraction } = summary;
  const isTextLarge = useIsTextLarge();
  const isResult = kind === "done" || kind === "waiting" || kind === "problem";
  useAnnouncement(useIsFocused() && isResult ? title : null);
  return (
    <View style={styles.status}>
      {!isTextLarge && <Icon {...ICONS[kind]} size={24} />}
      <View style={styles.texts}>
        <AppText variant="headline">{title}</AppText>
        {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const backup = useBackup();
  return (
    <Section title={t("backup.heading")}>
      <CardGroup>
        <StatusRow summary={backup.summary} />
        {backup.isSignedIn && (
          <ListRow
            icon="sync"
            label={t(backup.hasFailures ? "common.retry" : "backup.syncNow")}
            isDisabled={backup.isSyncing}
            onPress={backup.syncNow}
          />
        )}
        {backup.isSignedIn ? (
          <ListRow
            icon="logout"
            label={t("signOut.action")}
            description={backup.email ?? undefined}
            isDisabled={backup.isSigningOut}
            onPress={backup.signOut}
          />
        ) : (
          <ListRow
            icon="login"
            label={t("signIn.action")}
            onPress={() => router.navigate("/sign-in")}
          />
        )}
      </CardGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
