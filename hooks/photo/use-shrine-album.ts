import { usePagedStoreQuery, type QueryState } from "@/hooks/use-store-query";
import { arrangeAlbumRows, type AlbumRow } from "@/model/album";
import { getAlbumPage, type AlbumPage } from "@/store/album";

type ShrineAlbum = { query: QueryState<AlbumRow[]>; loadNextPage(): void };

export function useShrineAlbum(shrineId: string, columnCount: number): ShrineAlbum {
  const { data, isError, refetch, fetchNextPage } = usePagedStoreQuery<number, AlbumPage>(
    ["album", shrineId],
    (reader, cursor) => getAlbumPage(reader, shrineId, cursor),
  );
  const photos = data?.pages.flatMap((page) => page.photos);
  return {
    query: { data: photos && arrangeAlbumRows(photos, columnCount), isError, refetch },
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
