import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { FieldRow } from "@/components/visit-editor/field-row";
import { useLanguage } from "@/hooks/use-language";
import { useThemeName } from "@/hooks/use-theme";
import { useVisitField, type VisitFieldProps } from "@/hooks/visit-editor/use-visit-field";
import { formatCalendarDate } from "@/model/calendar-date";
import { MIN_VISIT_DATE } from "@/model/visit";
import { useServices } from "@/platform/services-context";

export function DateField({ control }: VisitFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices().views;
  const language = useLanguage();
  const themeName = useThemeName();
  const { value, error, onChange } = useVisitField(control, "visitDate");
  return (
    <FieldRow error={error}>
      <AppText variant="row">{t("visit.field.date")}</AppText>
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
