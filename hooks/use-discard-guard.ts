import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { useConfirmation } from "@/hooks/use-confirmation";

/** Asks before a screen with unsaved changes closes, by its button or by Android's Back. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => Promise<void>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.action"),
      cancelLabel: t("discard.keep"),
    });
    if (!isConfirmed) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });
}
