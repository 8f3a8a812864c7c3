import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useThemeName } from "@/hooks/use-theme";
import { useServices } from "@/platform/services-context";

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { Tabs } = useServices().views;
  return (
    <Tabs
      themeName={useThemeName()}
      tabs={[
        { name: "index", label: t("tab.map") },
        { name: "list", label: t("tab.list") },
        { name: "progress", label: t("tab.progress") },
        { name: "visits", label: t("tab.visits") },
        { name: "settings", label: t("tab.settings") },
      ]}
    />
  );
}
