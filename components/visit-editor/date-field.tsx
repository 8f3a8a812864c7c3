import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FieldRow } from "@/components/visit-editor/field-row";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useLanguage } from "@/hooks/use-language";
import { useThemeName } from "@/hooks/use-theme";
import { useVisitField, type VisitFieldProps } from "@/hooks/visit-editor/use-visit-field";
import { convertToCalendarDate, formatCalendarDate } from "@/model/calendar-date";
import { formatEraDate } from "@/model/japanese-era";
import { MIN_VISIT_DATE, type CalendarDate } from "@/model/visit";
import { useServices } from "@/platform/services-context";

type DateFieldProps = VisitFieldProps & {
  /** Offered in place of today, for someone who enters several old visits in a row. */
  recentDate: CalendarDate | null;
};

export function DateField({ control, recentDate }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { DatePicker } = useServices().views;
  const language = useLanguage();
  const themeName = useThemeName();
  const { value, error, onChange } = useVisitField(control, "visitDate");
  const today = convertToCalendarDate(store.getTime());
  const recentDateButton = recentDate && recentDate < today && value === today && (
    <Button
      isCompact
      variant="tinted"
      icon="history"
      label={t("visit.field.recentDate", {
        date: formatCalendarDate(recentDate, "medium", language),
      })}
      onPress={() => onChange(recentDate)}
      style={styles.recentDate}
    />
  );
  return (
    <FieldRow error={error} footer={recentDateButton}>
      <View style={styles.label}>
        <AppText variant="row">{t("visit.field.date")}</AppText>
        {/* An old goshuin is dated by era, so this form can be compared with the page. */}
        {value >= MIN_VISIT_DATE && value < today && (
          <AppText variant="caption" color="textSecondary" isMincho>
            {formatEraDate(value)}
          </AppText>
        )}
      </View>
      <DatePicker
        accessibilityLabel={t("visit.field.date")}
        value={value}
        formattedValue={formatCalendarDate(value, "medium", language)}
        minDate={MIN_VISIT_DATE}
        language={language}
        themeName={themeName}
        onChange={onChange}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  label: { paddingRight: SPACING.sm, paddingVertical: 2 },
  recentDate: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
