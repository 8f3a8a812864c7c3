import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoGrid } from "@/components/photo/photo-grid";
import { PhotoTile } from "@/components/photo/photo-tile";
import { ViewerLink } from "@/components/photo/viewer-link";
import { CardGroup } from "@/components/ui/card";
import { useContentPadding } from "@/components/ui/screen";
import { SectionHeading } from "@/components/ui/section";
import { ShrineCaption } from "@/components/visit/shrine-caption";
import { SPACING } from "@/constants/theme";
import { PHOTO_GRID_GAP, usePhotoGrid } from "@/hooks/photo/use-photo-grid";
import { useLanguage } from "@/hooks/use-language";
import type { AlbumRow } from "@/model/album";
import { formatCalendarDate } from "@/model/calendar-date";
import type { ShrineIdentity } from "@/model/shrine";

type AlbumListProps = { shrine: ShrineIdentity; rows: AlbumRow[]; onEndReached(): void };

export function AlbumList({ shrine, rows, onEndReached }: AlbumListProps): ReactElement {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <AlbumListRow row={item} />}
      ListHeaderComponent={
        <CardGroup>
          <ShrineCaption shrine={shrine} isVisited />
        </CardGroup>
      }
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
    />
  );
}

function AlbumListRow({ row }: { row: AlbumRow }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { tileSize } = usePhotoGrid();
  const date = formatCalendarDate(row.visitDate, "full", language);

  if (row.kind === "date") {
    return (
      <View style={styles.heading}>
        <SectionHeading title={date} />
      </View>
    );
  }
  return (
    <View style={styles.photos}>
      <PhotoGrid>
        {row.photos.map((photo, columnIndex) => (
          <ViewerLink
            // A key that names the column lets the list recycle the tile.
            key={columnIndex}
            scope={{ shrineId: photo.shrineId }}
            photo={photo}
            label={t("photo.album.photo", { number: row.firstIndex + columnIndex + 1, date })}
          >
            <PhotoTile photo={photo} size={tileSize} />
          </ViewerLink>
        ))}
      </PhotoGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg },
  photos: { paddingBottom: PHOTO_GRID_GAP },
});
