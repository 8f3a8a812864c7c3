import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { createPhoneUrl } from "@/model/shrine-links";
import { useServices } from "@/platform/services-context";

type ExternalLinks = { openWebLink(url: string): void; callPhone(phone: string): void };

type CopyOffer = { title: string; message: string; copyLabel: string; text: string };

/** Opens other apps. When no app can take a link, offers to copy it instead. */
export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { links, dialogs } = useServices();

  async function offerCopy({ title, message, copyLabel, text }: CopyOffer): Promise<void> {
    const actionId = await dialogs.showDialog({
      title,
      message,
      cancelLabel: t("common.close"),
      actions: [{ id: "copy", label: copyLabel }],
    });
    if (actionId === "copy") await setStringAsync(text);
  }

  return {
    openWebLink: (url) =>
      links.openUrl(url).catch(() =>
        offerCopy({
          title: t("link.cannotOpen"),
          message: url,
          copyLabel: t("link.copyLink"),
          text: url,
        }),
      ),
    callPhone: (phone) =>
      links.openUrl(createPhoneUrl(phone)).catch(() =>
        offerCopy({
          title: phone,
          message: t("link.cannotCall"),
          copyLabel: t("link.copyNumber"),
          text: phone,
        }),
      ),
  };
}
