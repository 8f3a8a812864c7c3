import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { VisitEditorScreen } from "@/components/visit-editor/visit-editor-screen";
import type { EditorTarget } from "@/model/visit-draft";

export default function VisitEditorRoute(): ReactElement {
  const { visitId, shrineId } = useLocalSearchParams<EditorTarget>();
  return <VisitEditorScreen target={{ visitId, shrineId }} />;
}
