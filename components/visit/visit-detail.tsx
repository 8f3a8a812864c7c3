import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card, CardGroup } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { Icon } from "@/components/ui/icon";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import { DeleteVisitButton } from "@/components/visit/delete-visit-button";
import { ShrineCaption } from "@/components/visit/shrine-caption";
import { VisitCover, VisitPhotos } from "@/components/visit/visit-photos";
import { VisitSummary } from "@/components/visit/visit-summary";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useVisitDeletion } from "@/hooks/visit/use-visit-deletion";
import { selectCoverPhoto } from "@/model/cover-photo";
import type { VisitWithShrine } from "@/store/visit-with-shrine";

export function VisitDetail({ visit, shrine }: VisitWithShrine): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { syncEngine } = useRuntime();
  const deletion = useVisitDeletion(visit.id, visit.photos.length);
  const coverPhoto = selectCoverPhoto(visit.photos);

  function openEditor(): void {
    router.navigate({ pathname: "/visit-editor", params: { visitId: visit.id } });
  }

  return (
    <Screen>
      <StackHeader title={t("visit.detail.title")}>
        <Button isCompact variant="secondary" label={t("common.edit")} onPress={openEditor} />
      </StackHeader>
      <ScrollContent>
        {visit.syncState === "failed" && (
          <Banner
            isError
            icon="cloud-alert"
            title={t("visit.backupFailed.title")}
            message={t("visit.backupFailed.message")}
            action={{ label: t("common.retry"), onPress: () => syncEngine.retryFailed() }}
          />
        )}
        <CardGroup>
          {coverPhoto && <VisitCover visit={visit} photo={coverPhoto} />}
          <Touchable
            onPress={() => router.navigate({ pathname: "/shrine/[id]", params: { id: shrine.id } })}
          >
            <ShrineCaption
              shrine={shrine}
              isVisited
              accessory={<Icon name="chevron-right" color="textSecondary" />}
            />
          </Touchable>
          <VisitSummary visit={visit} />
        </CardGroup>
        {visit.notes !== "" && (
          <Section title={t("visit.field.notes")}>
            <Card>
              <AppText selectable variant="row" style={styles.notes}>
                {visit.notes}
              </AppText>
            </Card>
          </Section>
        )}
        {visit.photos.some((photo) => photo !== coverPhoto) && <VisitPhotos visit={visit} />}
        {visit.notes === "" && visit.photos.length === 0 && (
          <Button
            variant="tinted"
            icon="pencil-outline"
            label={t("visit.detail.addContent")}
            onPress={openEditor}
          />
        )}
        <DeleteVisitButton isDisabled={deletion.isPending} onPress={deletion.mutate} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ notes: { lineHeight: 26 } });
