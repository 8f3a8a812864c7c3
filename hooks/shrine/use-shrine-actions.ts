import { useMutation } from "@tanstack/react-query";
import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useConfirmation } from "@/hooks/use-confirmation";
import { useExternalLinks } from "@/hooks/use-external-links";
import { useGoBack } from "@/hooks/use-go-back";
import type { ShrineDetail } from "@/model/shrine";
import { createDirectionsUrl, createShareText } from "@/model/shrine-links";
import { useServices } from "@/platform/services-context";
import { deleteCustomShrine } from "@/store/custom-shrines";
import { setShrineSaved } from "@/store/saved-shrines";

export type ShrineActions = {
  openDirections(): void;
  openWebsite(url: string): void;
  callPhone(phone: string): void;
  shareShrine(): void;
  toggleSaved(): void;
  deleteShrine(): void;
};

export function useShrineActions(shrine: ShrineDetail): ShrineActions {
  const { t } = useTranslation();
  const { links } = useServices();
  const { store } = useRuntime();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();
  const { openWebLink, callPhone } = useExternalLinks();

  const sharing = useMutation({ mutationFn: () => links.shareText(createShareText(shrine)) });
  const saving = useMutation({
    mutationFn: () => setShrineSaved(store, shrine.id, !shrine.isSaved),
    onSuccess: () => void selectionAsync(),
  });
  const deletion = useMutation({
    mutationFn: () => deleteCustomShrine(store, shrine.id),
    onSuccess: goBack,
  });

  return {
    openDirections: () => openWebLink(createDirectionsUrl(shrine)),
    openWebsite: openWebLink,
    callPhone,
    shareShrine: () => sharing.mutate(),
    toggleSaved: () => saving.mutate(),
    async deleteShrine() {
      const isConfirmed = await requestConfirmation({
        title: t("customShrine.delete.title"),
        message: t("customShrine.delete.message"),
        confirmLabel: t("common.delete"),
      });
      if (isConfirmed) deletion.mutate();
    },
  };
}
