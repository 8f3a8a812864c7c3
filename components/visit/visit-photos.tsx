import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhotoGrid } from "@/components/photo/photo-grid";
import { PhotoImage } from "@/components/photo/photo-image";
import { PhotoTile } from "@/components/photo/photo-tile";
import { ViewerLink } from "@/components/photo/viewer-link";
import { Section } from "@/components/ui/section";
import { usePhotoGrid } from "@/hooks/photo/use-photo-grid";
import { useColors } from "@/hooks/use-theme";
import type { Photo, Visit } from "@/model/visit";

export function VisitCover({ visit, photo }: { visit: Visit; photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ViewerLink scope={{ visitId: visit.id }} photo={photo} label={t("photo.cover")}>
      <PhotoImage
        photo={photo}
        resolution="full"
        contentFit={photo.isGoshuin ? "contain" : "cover"}
        style={[styles.cover, { backgroundColor: colors.fill }]}
      />
    </ViewerLink>
  );
}

export function VisitPhotos({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { tileSize } = usePhotoGrid();
  const total = visit.photos.length;
  return (
    <Section title={t("visit.field.photos")} detail={String(total)}>
      <PhotoGrid>
        {visit.photos.map((photo, index) => (
          <ViewerLink
            key={photo.id}
            scope={{ visitId: visit.id }}
            photo={photo}
            label={t("photo.position", { number: index + 1, total })}
          >
            <PhotoTile photo={photo} size={tileSize} />
          </ViewerLink>
        ))}
      </PhotoGrid>
    </Section>
  );
}

const styles = StyleSheet.create({ cover: { width: "100%", aspectRatio: 4 / 3 } });
