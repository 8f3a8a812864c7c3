import * as ImagePicker from "expo-image-picker";

import type { ImagePickerService, PickedImage } from "@/platform/file-services";
import { createPermission } from "@/platform/native/permission";

// Quality 1 copies the file without recompressing it. Cropping is the app's own step, because
// the iOS editor only crops squares.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  allowsEditing: false,
  exif: true,
  quality: 1,
};

const cameraPermission = createPermission(
  ImagePicker.getCameraPermissionsAsync,
  ImagePicker.requestCameraPermissionsAsync,
);

function convertToPickedImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  // Both platforms flatten the EXIF dictionaries and use the standard tag name.
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifDateTime: exif?.DateTimeOriginal ?? null,
  }));
}

/** The gallery is the system's picker, which runs outside the app and needs no permission. */
export const imagePicker: ImagePickerService = {
  getPermission: async (source) => (source === "camera" ? cameraPermission.getStatus() : "granted"),
  requestPermission: async (source) =>
    source === "camera" ? cameraPermission.requestAccess() : "granted",
  async pickImages(source, maxCount) {
    const result =
      source === "camera"
        ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
        : await ImagePicker.launchImageLibraryAsync({
            ...PICKER_OPTIONS,
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit: maxCount,
          });
    return convertToPickedImages(result);
  },
  async getInterruptedImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? convertToPickedImages(result) : [];
  },
};
