import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useRuntime } from "@/hooks/runtime/runtime-context";

/** Tells a user who does not open Settings that new visits are no longer backed up. */
export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const state = useStore(useRuntime().syncEngine.statusStore, (status) => status.state);
  if (state !== "sessionExpired") return null;
  return (
    <View style={styles.margin}>
      <Banner
        isError
        icon="cloud-alert"
        title={t("backup.sessionExpired.title")}
        action={{ label: t("signIn.action"), onPress: () => router.navigate("/sign-in") }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
