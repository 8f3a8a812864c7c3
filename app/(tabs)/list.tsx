import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";

export default function Route(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("tab.list")} />
    </Screen>
  );
}
