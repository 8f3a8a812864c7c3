import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/ui/figure";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/theme";
import { calculateCompletedFraction, type Completion } from "@/model/progress";

type CompletionSummaryProps = {
  label: string;
  completion: Completion;
  /** Shown to the right of the figure. */
  children: ReactNode;
};

/** The headline figure and bar of a region or collection. */
export function CompletionSummary(props: CompletionSummaryProps): ReactElement {
  const { label, completion, children } = props;
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.line}>
        <View style={styles.figure}>
          <Figure
            value={completion.visitedCount}
            suffix={t("progress.ofTotal", { total: completion.totalCount })}
            caption={t("progress.shrinesVisited", { count: completion.totalCount })}
            color="accent"
          />
        </View>
        {children}
      </View>
      <ProgressBar label={label} fraction={calculateCompletedFraction(completion)} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  figure: { flex: 1 },
});
