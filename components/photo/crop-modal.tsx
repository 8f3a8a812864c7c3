import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CropCanvas } from "@/components/photo/crop-canvas";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { StackHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { usePhotoCrop } from "@/hooks/photo/use-photo-crop";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { CROP_SHAPES } from "@/model/crop-state";
import type { Photo } from "@/model/visit";

type CropModalProps = {
  photo: Photo;
  /** Gets the cropped copy, or null when `photo` stays as it is. */
  onFinish(croppedPhoto: Photo | null): void;
};

export function CropModal({ photo, onFinish }: CropModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const { state, dispatch, isApplying, failureCause, applyCrop } = usePhotoCrop(photo, onFinish);

  function cancelCrop(): void {
    // Closing now would orphan the file that is being written.
    if (!isApplying) onFinish(null);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t("photo.crop.title")}
      onRequestClose={cancelCrop}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen>
          <StackHeader isModal title={t("photo.crop.title")} onClose={cancelCrop}>
            <Button isCompact label={t("common.done")} isBusy={isApplying} onPress={applyCrop} />
          </StackHeader>
          <CropCanvas photo={photo} state={state} dispatch={dispatch} />
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
            <View style={[styles.tools, isTextLarge && styles.wrappedTools]}>
              <View style={isTextLarge ? styles.fullWidth : styles.shapes}>
                <SegmentedControl
                  options={CROP_SHAPES.map((shape) => ({
                    value: shape,
                    label: t(`photo.crop.shape.${shape}`),
                  }))}
                  value={state.shape}
                  onChange={(shape) => dispatch({ type: "selectShape", shape })}
                />
              </View>
              <IconButton
                icon="rotate-right"
                label={t("photo.crop.rotate")}
                onPress={() => dispatch({ type: "rotate" })}
              />
            </View>
            {failureCause && <FieldError message={t(`photo.failure.${failureCause}`)} />}
          </View>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  tools: { flexDirection: "row", gap: SPACING.sm },
  wrappedTools: { flexWrap: "wrap", justifyContent: "center" },
  shapes: { flex: 1 },
  fullWidth: { width: "100%" },
});
