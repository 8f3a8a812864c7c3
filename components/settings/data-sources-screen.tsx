import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ArticleScreen } from "@/components/ui/article";
import { CardGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useExternalLinks } from "@/hooks/use-external-links";

const SOURCE_GROUPS = [
  {
    id: "shrines",
    sources: [
      {
        id: "openStreetMap",
        name: "OpenStreetMap",
        url: "https://www.openstreetmap.org/copyright",
      },
      { id: "wikidata", name: "Wikidata", url: "https://www.wikidata.org/wiki/Wikidata:Licensing" },
      {
        id: "geolonia",
        name: "Geolonia japanese-addresses",
        url: "https://github.com/geolonia/japanese-addresses",
      },
      { id: "kanjidic", name: "KANJIDIC", url: "https://www.edrdg.org/edrdg/licence.html" },
      { id: "catalogue", name: "Yashiro", url: "https://opendatacommons.org/licenses/odbl/1-0/" },
    ],
  },
  {
    id: "app",
    sources: [
      { id: "mapbox", name: "Mapbox", url: "https://www.mapbox.com/about/maps" },
      { id: "svgMaps", name: "SVG Maps", url: "https://github.com/VictorCazanave/svg-maps" },
      {
        id: "font",
        name: "Zen Old Mincho",
        url: "https://fonts.google.com/specimen/Zen+Old+Mincho",
      },
      { id: "icons", name: "Material Design Icons", url: "https://pictogrammers.com/library/mdi/" },
    ],
  },
] as const;

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { openWebLink } = useExternalLinks();
  return (
    <ArticleScreen title={t("sources.title")} introduction={t("sources.introduction")}>
      {SOURCE_GROUPS.map((group) => (
        <Section key={group.id} title={t(`sources.${group.id}`)}>
          <CardGroup>
            {group.sources.map(({ id, name, url }) => (
              <ListRow
                key={id}
                label={name}
                description={t(`sources.${id}`)}
                accessory={<Icon name="open-in-new" size={18} color="textSecondary" />}
                onPress={() => openWebLink(url)}
              />
            ))}
          </CardGroup>
        </Section>
      ))}
    </ArticleScreen>
  );
}
