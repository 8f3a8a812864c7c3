import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScrollContent } from "@/components/ui/screen";
import { StepHeading } from "@/components/ui/step-heading";
import type { Activity } from "@/hooks/archive/archive-jobs";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { JobProgress } from "@/store/archive/job-control";

type WorkingStepProps = { activity: Activity; progress?: JobProgress; onCancel(): void };

export function WorkingStep({ activity, progress, onCancel }: WorkingStepProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // A large archive takes minutes, and the automatic screen lock would suspend the job.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const title = t(`archive.working.${activity}`);
  return (
    <ScrollContent>
      <StepHeading
        icon={activity === "exporting" ? "export-variant" : "tray-arrow-down"}
        title={title}
        message={t("archive.working.message")}
      />
      {progress?.totalCount ? (
        <Card>
          <ProgressBar label={title} fraction={progress.completedCount / progress.totalCount} />
          <AppText variant="caption" color="textSecondary" style={styles.count}>
            {t("archive.working.count", progress)}
          </AppText>
        </Card>
      ) : (
        <ActivityIndicator
          aria-label={title}
          size="large"
          color={colors.accent}
          style={styles.spinner}
        />
      )}
      <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  count: { textAlign: "center", fontVariant: ["tabular-nums"] },
  spinner: { padding: SPACING.lg },
});
