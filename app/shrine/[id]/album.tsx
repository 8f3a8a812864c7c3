import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AlbumScreen } from "@/components/photo/album-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useShrineDetail } from "@/hooks/shrine/use-shrine-detail";

export default function AlbumRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShrineDetail(id);
  return <RecordScreen query={query}>{(shrine) => <AlbumScreen shrine={shrine} />}</RecordScreen>;
}
