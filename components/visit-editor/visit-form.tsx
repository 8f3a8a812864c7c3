import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CropModal } from "@/components/photo/crop-modal";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CardGroup } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { DateField } from "@/components/visit-editor/date-field";
import { NotesField } from "@/components/visit-editor/notes-field";
import { PhotosField } from "@/components/visit-editor/photos-field";
import { RatingField } from "@/components/visit-editor/rating-field";
import { TagsField } from "@/components/visit-editor/tags-field";
import { DeleteVisitButton } from "@/components/visit/delete-visit-button";
import { ShrineCaption } from "@/components/visit/shrine-caption";
import { useErrorScroll } from "@/hooks/visit-editor/use-error-scroll";
import { useVisitEditor } from "@/hooks/visit-editor/use-visit-editor";
import { hasChanges } from "@/model/visit-draft";
import type { EditorSession } from "@/store/editor-session";

export function VisitForm({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation();
  const { isNew, shrine } = session.draft;
  const { scrollRef, recordOffset, revealError } = useErrorScroll();
  const hasRestoredChanges = session.status === "restored" && hasChanges(session.draft);
  const editor = useVisitEditor(session, revealError);
  const { control, photoEditing } = editor;

  return (
    <Screen>
      <StackHeader isModal title={t(isNew ? "visit.editor.newTitle" : "visit.editor.editTitle")}>
        <Button
          isCompact
          label={t("common.save")}
          isDisabled={editor.isBusy}
          onPress={editor.saveVisit}
        />
      </StackHeader>
      <ScrollContent ref={scrollRef}>
        {editor.hasSaveFailed && (
          <Banner
            isError
            icon="alert-circle-outline"
            title={t("visit.editor.saveFailed.title")}
            message={t("visit.editor.saveFailed.message")}
          />
        )}
        {hasRestoredChanges && <Banner icon="history" title={t("visit.draft.restored")} />}
        <View onLayout={(event) => recordOffset("card", event)}>
          <CardGroup>
            <ShrineCaption shrine={shrine} isVisited={shrine.isVisited} />
            <View onLayout={(event) => recordOffset("visitDate", event)}>
              <DateField control={control} recentDate={session.recentDate} />
            </View>
            <View onLayout={(event) => recordOffset("rating", event)}>
              <RatingField control={control} />
            </View>
          </CardGroup>
        </View>
        <TagsField control={control} />
        <View onLayout={(event) => recordOffset("notes", event)}>
          <NotesField control={control} />
        </View>
        <PhotosField editor={editor} />
        {!isNew && <DeleteVisitButton isDisabled={editor.isBusy} onPress={editor.deleteVisit} />}
      </ScrollContent>
      {photoEditing.photoBeingCropped && (
        <CropModal photo={photoEditing.photoBeingCropped} onFinish={photoEditing.finishCrop} />
      )}
    </Screen>
  );
}
