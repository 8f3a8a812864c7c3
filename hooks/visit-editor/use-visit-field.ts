import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_NOTES_LENGTH, MAX_PHOTO_COUNT, type VisitContent } from "@/model/visit";
import type { VisitErrorCode } from "@/model/visit-validation";

export type VisitFieldProps = { control: Control<VisitContent> };

type VisitField<Value> = { value: Value; error?: string; onChange(value: Value): void };

/** Binds one field of the editor and translates its error. */
export function useVisitField<Name extends keyof VisitContent>(
  control: Control<VisitContent>,
  name: Name,
): VisitField<VisitContent[Name]> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message as VisitErrorCode | undefined;
  const limits = { maxNotesLength: MAX_NOTES_LENGTH, maxPhotoCount: MAX_PHOTO_COUNT };
  return {
    value: field.value as VisitContent[Name],
    error: errorCode && t(`visit.error.${errorCode}`, limits),
    onChange: field.onChange,
  };
}
