import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AlbumList } from "@/components/photo/album-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { usePhotoGrid } from "@/hooks/photo/use-photo-grid";
import { useShrineAlbum } from "@/hooks/photo/use-shrine-album";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import type { ShrineIdentity } from "@/model/shrine";

export function AlbumScreen({ shrine }: { shrine: ShrineIdentity }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { title: shrineName } = useShrineLabels(shrine);
  const { query, loadNextPage } = useShrineAlbum(shrine.id, usePhotoGrid().columnCount);
  return (
    <Screen>
      <StackHeader title={t("photo.album.title")} />
      <QueryView query={query}>
        {(rows) =>
          rows.length > 0 ? (
            <AlbumList shrine={shrine} rows={rows} onEndReached={loadNextPage} />
          ) : (
            <EmptyState
              icon="image-multiple-outline"
              title={t("photo.album.empty.title")}
              message={t("photo.album.empty.message", { shrineName })}
            >
              <Button
                label={t("visit.editor.newTitle")}
                onPress={() =>
                  router.navigate({ pathname: "/visit-editor", params: { shrineId: shrine.id } })
                }
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
