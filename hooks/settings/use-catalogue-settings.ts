import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useStoreQuery } from "@/hooks/use-store-query";
import { getCatalogueMeta } from "@/store/catalogue/catalogue-info";

type CatalogueSettings = {
  version: string | undefined;
  /** The catalogue's size, after the outcome of a check that went well. */
  description: string | undefined;
  /** Set only for a check that the user asked for, as is `errorMessage`. */
  outcome: string | undefined;
  errorMessage: string | undefined;
  isBusy: boolean;
  checkForUpdate(): void;
};

export function useCatalogueSettings(): CatalogueSettings {
  const { t } = useTranslation();
  const { catalogueUpdater } = useRuntime();
  const status = useStore(catalogueUpdater.statusStore);
  const { data: meta } = useStoreQuery(["catalogueMeta"], getCatalogueMeta);
  const [isRequested, setIsRequested] = useState(false);
  const { phase } = status;
  const hasOutcome = phase === "checking" || phase === "upToDate" || phase === "updated";
  const outcome = hasOutcome ? t(`settings.catalogue.${phase}`) : undefined;
  const size = meta && t(`settings.catalogue.${meta.kind}`, { count: meta.shrineCount });

  return {
    version: meta?.version,
    description: [outcome, size].filter(Boolean).join(" · ") || undefined,
    outcome: isRequested ? outcome : undefined,
    // The daily check fails whenever the phone is offline, which is no error of the user's.
    errorMessage:
      isRequested && status.phase === "failed"
        ? t(`settings.catalogue.failed.${status.cause}`)
        : undefined,
    isBusy: phase === "checking" || phase === "downloading" || phase === "installing",
    checkForUpdate() {
      setIsRequested(true);
      void catalogueUpdater.checkNow();
    },
  };
}
