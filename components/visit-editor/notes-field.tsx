import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/ui/text-field";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useVisitField, type VisitFieldProps } from "@/hooks/visit-editor/use-visit-field";
import { MAX_NOTES_LENGTH } from "@/model/visit";
import { countCodePoints } from "@/model/visit-validation";

/** Long notes scroll inside the field, so that the counter and the error fit on one screen. */
const MAX_HEIGHT = 220;

export function NotesField({ control }: VisitFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange } = useVisitField(control, "notes");
  const isTextLarge = useIsTextLarge();
  const [initialNotes] = useState(value);
  return (
    <TextField
      multiline
      label={t("visit.field.notes")}
      detail={t("visit.field.count", { current: countCodePoints(value), max: MAX_NOTES_LENGTH })}
      placeholder={t("visit.field.notesPlaceholder")}
      defaultValue={initialNotes}
      error={error}
      onChangeText={onChange}
      style={[styles.input, isTextLarge && styles.tallInput]}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: MAX_HEIGHT },
  tallInput: { minHeight: MAX_HEIGHT },
});
