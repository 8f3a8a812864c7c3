import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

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
import { useVisitEditor } from "@/hooks/visit-editor/use-visit-editor";
import { hasChanges } from "@/model/visit-draft";
import type { EditorSession } from "@/store/editor-session";

export function VisitForm({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation();
  const { isNew, shrine } = session.draft;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [notesOffset, setNotesOffset] = useState(0);
  const hasRestoredChanges = session.status === "restored" && hasChanges(session.draft);

  const editor = useVisitEditor(session, (errorLocation) => {
    Keyboard.dismiss();
    const y = errorLocation === "notes" ? notesOffset : 0;
    scrollRef.current?.scrollTo({ y, animated: false });
  });
  const { control, photoEditing } = editor;

  return (
    <Screen>
      <StackHeader isModal title={t(isNew ? "visit.editor.newTitle" : "visit.editor.editTitle")}>
        <Button
          isCompact
          label={t("common.save")}
          isDisabled={editor.isSaving || editor.photoImport.progress !== null}
          onPress={editor.save}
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
        <CardGroup>
          <ShrineCaption shrine={shrine} isVisited={!isNew} />
          <DateField control={control} />
          <RatingField control={control} />
        </CardGroup>
        <TagsField control={control} />
        <View onLayout={({ nativeEvent }) => setNotesOffset(nativeEvent.layout.y)}>
          <NotesField control={control} />
        </View>
        <PhotosField editor={editor} />
        {!isNew && <DeleteVisitButton onPress={editor.deleteVisit} />}
      </ScrollContent>
      {photoEditing.photoBeingCropped && (
        <CropModal photo={photoEditing.photoBeingCropped} onFinish={photoEditing.finishCrop} />
      )}
    </Screen>
  );
}
