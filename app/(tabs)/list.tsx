import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";

import { ShrineListScreen } from "@/components/shrine-list/shrine-list-screen";

const prefectureCodeSchema = z.coerce.number().int().min(1).max(47).nullable().catch(null);

export default function ListRoute(): ReactElement {
  const { prefectureCode } = useLocalSearchParams();
  return <ShrineListScreen prefectureCode={prefectureCodeSchema.parse(prefectureCode)} />;
}
