import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DriverCardScreen } from "@/components/guide/driver-card-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useShrineDetail } from "@/hooks/shrine/use-shrine-detail";

export default function DriverCardRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShrineDetail(id);
  return (
    <RecordScreen isModal query={query}>
      {(shrine) => <DriverCardScreen shrine={shrine} />}
    </RecordScreen>
  );
}
