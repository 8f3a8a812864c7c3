import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ArticleRow, ArticleScreen } from "@/components/ui/article";
import { CardGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";

const TOPICS = [
  { id: "device", icon: "cellphone" },
  { id: "location", icon: "near-me" },
  { id: "maps", icon: "map-outline" },
  { id: "backup", icon: "cloud-outline" },
  { id: "deletion", icon: "trash-can-outline" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ArticleScreen title={t("privacy.title")} introduction={t("privacy.introduction")}>
      <CardGroup>
        {TOPICS.map(({ id, icon }) => (
          <ArticleRow
            key={id}
            marker={<Icon name={icon} size={18} color="accent" />}
            title={t(`privacy.${id}.title`)}
            text={t(`privacy.${id}.text`)}
          />
        ))}
      </CardGroup>
    </ArticleScreen>
  );
}
