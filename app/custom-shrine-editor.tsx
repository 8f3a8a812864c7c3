import type { ReactElement } from "react";

import { CustomShrineEditorScreen } from "@/components/custom-shrine/custom-shrine-editor-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useCustomShrineSeed } from "@/hooks/custom-shrine/use-custom-shrine-seed";

export default function CustomShrineEditorRoute(): ReactElement {
  const query = useCustomShrineSeed();
  return (
    <RecordScreen isModal query={query}>
      {(seed) => <CustomShrineEditorScreen seed={seed} />}
    </RecordScreen>
  );
}
