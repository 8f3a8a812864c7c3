import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

type DeleteVisitButtonProps = { isDisabled: boolean; onPress(): void };

export function DeleteVisitButton({ isDisabled, onPress }: DeleteVisitButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label={t("visit.delete.action")}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
