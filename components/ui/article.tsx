import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { StackHeader } from "@/components/ui/headers";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { RADIUS, SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useColors } from "@/hooks/use-theme";

type ArticleScreenProps = { title: string; introduction: string; children: ReactNode };

/** A page of fixed text. */
export function ArticleScreen({ title, introduction, children }: ArticleScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollContent>
        <AppText style={styles.introduction}>{introduction}</AppText>
        {children}
      </ScrollContent>
    </Screen>
  );
}

type ArticleRowProps = {
  /** A number or an icon. */
  marker: ReactNode;
  title: string;
  text: string;
};

/** A titled paragraph, as a row of a `CardGroup`. */
export function ArticleRow({ marker, title, text }: ArticleRowProps): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.row, !isTextLarge && styles.columns]}>
      <View style={[styles.marker, { backgroundColor: colors.accentTint }]}>{marker}</View>
      <View style={styles.texts}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  row: { columnGap: SPACING.md, padding: SPACING.lg },
  columns: { flexDirection: "row" },
  marker: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  texts: { flexShrink: 1, gap: SPACING.xs, paddingTop: SPACING.xs },
});
