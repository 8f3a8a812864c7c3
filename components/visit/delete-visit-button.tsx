import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

export function DeleteVisitButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label={t("visit.delete.action")}
      onPress={onPress}
    />
  );
}
