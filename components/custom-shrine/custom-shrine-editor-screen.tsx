import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NearbyShrines } from "@/components/custom-shrine/nearby-shrines";
import { PinMap } from "@/components/custom-shrine/pin-map";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { StackHeader } from "@/components/ui/headers";
import { Screen, ScrollContent } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import {
  useCustomShrineEditor,
  type CustomShrineDefaults,
} from "@/hooks/custom-shrine/use-custom-shrine-editor";
import { useMapMarkers } from "@/hooks/map/use-map-markers";
import { useViewport } from "@/hooks/map/use-viewport";
import { MAX_CUSTOM_SHRINE_NAME_LENGTH, MIN_PIN_ZOOM } from "@/model/custom-shrine-form";

export function CustomShrineEditorScreen({
  defaults,
}: {
  defaults: CustomShrineDefaults;
}): ReactElement {
  const { t } = useTranslation();
  const editor = useCustomShrineEditor(defaults);
  const [viewport, setViewport] = useViewport();
  const { markers } = useMapMarkers(viewport, "all");
  const isNew = defaults.id === undefined;
  const { nameError, pinError } = editor;
  const errorValues = { limit: MAX_CUSTOM_SHRINE_NAME_LENGTH };

  return (
    <Screen>
      <StackHeader isModal title={t(isNew ? "customShrine.addTitle" : "customShrine.editTitle")}>
        <Button
          isCompact
          label={t("common.save")}
          isDisabled={editor.isSaving}
          onPress={() => editor.saveShrine()}
        />
      </StackHeader>
      {/* The map stays out of the scroll view, whose gesture would compete with panning. */}
      <View style={styles.form}>
        <TextField
          label={t("customShrine.name")}
          placeholder={t("customShrine.namePlaceholder")}
          defaultValue={defaults.name}
          enterKeyHint="done"
          error={nameError && t(`customShrine.error.${nameError}`, errorValues)}
          onChangeText={editor.setName}
        />
        <View>
          <PinMap
            initialPosition={defaults.position}
            markers={markers.filter((marker) => marker.id !== defaults.id)}
            onViewportChange={(nextViewport) => {
              editor.movePin(nextViewport);
              setViewport(nextViewport);
            }}
          />
          {pinError && <FieldError message={t(`customShrine.error.${pinError}`, errorValues)} />}
        </View>
      </View>
      <ScrollContent>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t("customShrine.hint")}
        </AppText>
        {isNew && viewport && viewport.zoom >= MIN_PIN_ZOOM && (
          <NearbyShrines position={viewport.center} onSelect={editor.openShrine} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xs },
});
