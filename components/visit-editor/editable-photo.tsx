import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoTile, useTileLabel } from "@/components/photo/photo-tile";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { usePhotoGrid } from "@/hooks/photo/use-photo-grid";
import { useColors } from "@/hooks/use-theme";
import type { PhotoEditing } from "@/hooks/visit-editor/use-photo-editing";
import type { Photo } from "@/model/visit";
import { useServices } from "@/platform/services-context";
import type { MenuItem } from "@/platform/views";

type EditablePhotoProps = { photo: Photo; index: number; editing: PhotoEditing };

function useMenuItems({ photo, index, editing }: EditablePhotoProps): MenuItem[] {
  const { t } = useTranslation();
  const moves = [
    { id: "moveFirst", targetIndex: 0, isPossible: index > 1 },
    { id: "moveEarlier", targetIndex: index - 1, isPossible: index > 0 },
    { id: "moveLater", targetIndex: index + 1, isPossible: index < editing.photos.length - 1 },
  ] as const;
  return [
    {
      id: "goshuin",
      label: t(photo.isGoshuin ? "photo.action.unmarkGoshuin" : "photo.action.markGoshuin"),
      onSelect: () => editing.toggleGoshuin(photo),
    },
    {
      id: "crop",
      label: t("photo.action.crop"),
      isDisabled: !photo.hasLocalFile,
      onSelect: () => editing.startCrop(photo),
    },
    ...moves
      .filter((move) => move.isPossible)
      .map(({ id, targetIndex }) => ({
        id,
        label: t(`photo.action.${id}`),
        onSelect: () => editing.movePhoto(photo, targetIndex),
      })),
    {
      id: "remove",
      label: t("photo.action.remove"),
      isDestructive: true,
      onSelect: () => editing.removePhoto(photo),
    },
  ];
}

/** A tile that opens the menu of its photo. */
export function EditablePhoto(props: EditablePhotoProps): ReactElement {
  const { photo, index, editing } = props;
  const { t } = useTranslation();
  const { Menu } = useServices().views;
  const colors = useColors();
  const createTileLabel = useTileLabel();
  const { tileSize } = usePhotoGrid();
  const items = useMenuItems(props);
  const label = t("photo.position", { number: index + 1, total: editing.photos.length });
  return (
    <Menu accessibilityLabel={createTileLabel(photo, label)} items={items}>
      <PhotoTile photo={photo} size={tileSize} />
      <View style={[styles.menuHint, { backgroundColor: colors.card }]}>
        <Icon name="dots-horizontal" size={18} />
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menuHint: {
    position: "absolute",
    top: SPACING.xs,
    right: SPACING.xs,
    padding: 3,
    borderRadius: RADIUS.pill,
    opacity: 0.9,
  },
});
