import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

/** An inline error, shown beside its field and announced. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.sm },
  message: { flex: 1 },
});
