import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoTile } from "@/components/photo/photo-tile";
import { ViewerLink } from "@/components/photo/viewer-link";
import { Section } from "@/components/ui/section";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { selectShrineTitle } from "@/model/shrine-labels";
import type { TimelineEntry } from "@/model/timeline";

const TILE_SIZE = 104;

type JourneyPhotosProps = { entries: TimelineEntry[]; onEndReached(): void };

/** A strip of the visits' photos; each opens in its visit's viewer. */
export function JourneyPhotos({ entries, onEndReached }: JourneyPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const tiles = entries.flatMap(({ visit, shrine }) =>
    visit.photos.map((photo) => ({ photo, visitId: visit.id, shrine })),
  );
  if (tiles.length === 0) return null;

  return (
    <Section title={t("journey.photos")}>
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={tiles}
        keyExtractor={(tile) => tile.photo.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        style={styles.strip}
        contentContainerStyle={styles.content}
        renderItem={({ item: { photo, visitId, shrine }, index }) => (
          <View style={styles.tile}>
            <ViewerLink
              scope={{ visitId }}
              photo={photo}
              label={t("journey.photo", {
                number: index + 1,
                shrineName: selectShrineTitle(shrine, language),
              })}
            >
              <PhotoTile photo={photo} size={TILE_SIZE} />
            </ViewerLink>
          </View>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { height: TILE_SIZE, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingLeft: SCREEN_MARGIN, paddingRight: SCREEN_MARGIN - SPACING.sm },
  tile: { marginRight: SPACING.sm },
});
