import type { ReactElement } from "react";

import { CustomShrineEditorScreen } from "@/components/custom-shrine/custom-shrine-editor-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useCustomShrineDefaults } from "@/hooks/custom-shrine/use-custom-shrine-defaults";

export default function CustomShrineEditorRoute(): ReactElement {
  const query = useCustomShrineDefaults();
  return (
    <RecordScreen isModal query={query}>
      {(defaults) => <CustomShrineEditorScreen defaults={defaults} />}
    </RecordScreen>
  );
}
