import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { QueryState } from "@/hooks/use-store-query";
import { useColors } from "@/hooks/use-theme";

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.accent} />
    </View>
  );
}

export function LoadErrorState({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t("error.load.title"));
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("error.load.title")}
      message={t("error.load.message")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}

type QueryViewProps<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/** Shows a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <LoadErrorState onRetry={() => query.refetch()} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}

const styles = StyleSheet.create({
  loading: { flex: 1, minHeight: 120, alignItems: "center", justifyContent: "center" },
});
