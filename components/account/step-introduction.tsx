import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";

type StepIntroductionProps = { title: string; message: string };

export function StepIntroduction({ title, message }: StepIntroductionProps): ReactElement {
  return (
    <View style={styles.texts}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.sm, padding: SPACING.xs } });
