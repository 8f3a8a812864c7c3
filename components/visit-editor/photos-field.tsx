import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoGrid } from "@/components/photo/photo-grid";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { Section } from "@/components/ui/section";
import { EditablePhoto } from "@/components/visit-editor/editable-photo";
import { ImportStatus } from "@/components/visit-editor/import-status";
import { DeniedSourceBanners, PhotoSourceButtons } from "@/components/visit-editor/photo-sources";
import { SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import type { VisitEditor } from "@/hooks/visit-editor/use-visit-editor";
import { useVisitField } from "@/hooks/visit-editor/use-visit-field";
import { formatCalendarDate } from "@/model/calendar-date";
import { MAX_PHOTO_COUNT } from "@/model/visit";

export function PhotosField({ editor }: { editor: VisitEditor }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, photoEditing, photoImport, dateSuggestion } = editor;
  const { error } = useVisitField(control, "photos");
  const { photos } = photoEditing;
  const isAtLimit = photos.length >= MAX_PHOTO_COUNT;
  const onlyPhoto = photos.length === 1 ? photos[0] : undefined;

  return (
    <Section
      title={t("visit.field.photos")}
      detail={t("visit.field.count", { current: photos.length, max: MAX_PHOTO_COUNT })}
    >
      <View style={styles.content}>
        {dateSuggestion && (
          <Banner
            icon="calendar-outline"
            title={t("visit.photoDate.title", {
              date: formatCalendarDate(dateSuggestion.date, "medium", language),
            })}
            action={{ label: t("visit.photoDate.accept"), onPress: dateSuggestion.acceptDate }}
            onDismiss={dateSuggestion.dismissDate}
          />
        )}
        <ImportStatus photoImport={photoImport} />
        {error && <FieldError message={error} />}
        {photos.length > 0 && (
          <PhotoGrid>
            {photos.map((photo, index) => (
              <EditablePhoto key={photo.id} photo={photo} index={index} editing={photoEditing} />
            ))}
            {onlyPhoto && !onlyPhoto.isGoshuin && (
              <Button
                isCompact
                variant="tinted"
                icon="book-open-page-variant"
                label={t("photo.action.markGoshuin")}
                onPress={() => photoEditing.toggleGoshuin(onlyPhoto)}
                style={styles.markButton}
              />
            )}
          </PhotoGrid>
        )}
        {!isAtLimit && <PhotoSourceButtons photoImport={photoImport} />}
        {photos.length > 0 && (
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t(isAtLimit ? "photo.import.limitReached" : "photo.editorHint")}
          </AppText>
        )}
        {!isAtLimit && <DeniedSourceBanners sources={photoImport.deniedSources} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  markButton: { flex: 1, alignSelf: "center" },
  hint: { paddingHorizontal: SPACING.xs },
});
