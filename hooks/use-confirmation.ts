import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services-context";

type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};

/** Returns a function that asks before a destructive action and resolves to the answer. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return async ({ title, message, confirmLabel, cancelLabel }) => {
    const actionId = await dialogs.showDialog({
      title,
      message,
      cancelLabel: cancelLabel ?? t("common.cancel"),
      actions: [{ id: "confirm", label: confirmLabel, isDestructive: true }],
    });
    return actionId === "confirm";
  };
}
