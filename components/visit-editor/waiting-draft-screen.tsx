import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import type { ShrineIdentity } from "@/model/shrine";

type WaitingDraftScreenProps = { shrine: ShrineIdentity; onContinue(): void; onDiscard(): void };

/** Shown in place of an editor that would overwrite the unsaved visit to `shrine`. */
export function WaitingDraftScreen(props: WaitingDraftScreenProps): ReactElement {
  const { shrine, onContinue, onDiscard } = props;
  const { t } = useTranslation();
  const { title: shrineName } = useShrineLabels(shrine);
  return (
    <Screen>
      <StackHeader isModal />
      <EmptyState
        icon="pencil-outline"
        title={t("visit.draft.waiting.title")}
        message={t("visit.draft.waiting.message", { shrineName })}
      >
        <Button label={t("visit.draft.continue")} onPress={onContinue} />
        <Button variant="destructive" label={t("visit.draft.discard")} onPress={onDiscard} />
      </EmptyState>
    </Screen>
  );
}
