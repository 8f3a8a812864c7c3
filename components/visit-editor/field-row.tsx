import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";

type FieldRowProps = { error?: string; footer?: ReactNode; children: ReactNode };

/** A card row with a label and its control, which wrap when text is large. */
export function FieldRow({ error, footer, children }: FieldRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.line}>{children}</View>
      {footer}
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: SPACING.xs,
  },
  error: { marginTop: -SPACING.xs, paddingBottom: SPACING.xs },
});
