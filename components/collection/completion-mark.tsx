import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Seal } from "@/components/ui/seal";
import { countRemaining } from "@/model/collection-progress";
import type { Completion } from "@/model/progress";

type CompletionMarkProps = { completion: Completion; sealSize: number };

/** The seal of a complete collection, or the number of shrines still to visit. */
export function CompletionMark({ completion, sealSize }: CompletionMarkProps): ReactElement {
  const { t } = useTranslation();
  const count = countRemaining(completion);
  if (count > 0) return <Badge tone="neutral" label={t("collection.remaining", { count })} />;
  return (
    <Seal
      inscription={t("collection.sealInscription")}
      label={t("collection.complete")}
      size={sealSize}
    />
  );
}
