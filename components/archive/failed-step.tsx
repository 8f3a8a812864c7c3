import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/screen";
import { StepHeading } from "@/components/ui/step-heading";
import { SPACING } from "@/constants/theme";
import { describeFailure } from "@/hooks/archive/describe-failure";

type FailedStepProps = {
  error: unknown;
  retry: { label: string; onPress(): void };
  onDone(): void;
};

export function FailedStep({ error, retry, onDone }: FailedStepProps): ReactElement {
  const { t } = useTranslation();
  const { title, message, location } = describeFailure(t, error);
  return (
    <ScrollContent>
      <StepHeading icon="alert-circle-outline" title={title} message={message} />
      <AppText variant="label" style={styles.assurance}>
        {t("archive.error.unchanged")}
      </AppText>
      {location && (
        <CardGroup>
          <ListRow icon="magnify" label={t("archive.error.location")} description={location} />
        </CardGroup>
      )}
      <Button {...retry} />
      <Button variant="secondary" label={t("common.close")} onPress={onDone} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  assurance: { marginTop: -SPACING.sm, marginBottom: SPACING.sm, textAlign: "center" },
});
