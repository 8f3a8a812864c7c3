import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhotoGrid } from "@/components/photo/photo-grid";
import { PhotoImage } from "@/components/photo/photo-image";
import { PhotoTile, useTileLabel } from "@/components/photo/photo-tile";
import { Section } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import { usePhotoGrid } from "@/hooks/photo/use-photo-grid";
import { useColors } from "@/hooks/use-theme";
import type { Photo, Visit } from "@/model/visit";

type VisitPhotoProps = { visit: Visit; photo: Photo };

function ViewerLink(props: VisitPhotoProps & { label: string; children: ReactNode }): ReactElement {
  const { visit, photo, label, children } = props;
  const router = useRouter();
  const createTileLabel = useTileLabel();
  return (
    <Touchable
      aria-label={createTileLabel(photo, label)}
      onPress={() =>
        router.push({ pathname: "/photo-viewer", params: { visitId: visit.id, photoId: photo.id } })
      }
    >
      {children}
    </Touchable>
  );
}

export function VisitCover({ visit, photo }: VisitPhotoProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ViewerLink visit={visit} photo={photo} label={t("photo.cover")}>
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
            visit={visit}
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
