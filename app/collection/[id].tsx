import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CollectionScreen } from "@/components/collection/collection-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useCollectionProgress } from "@/hooks/progress/use-progress";

export default function CollectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCollectionProgress(id);
  return (
    <RecordScreen query={query}>
      {(collection) => <CollectionScreen collection={collection} />}
    </RecordScreen>
  );
}
