import * as ImagePicker from "expo-image-picker";

import type { ImagePickerService, PickedImage } from "@/platform/file-services";

// Quality 1 copies the file without recompressing it. Cropping is the app's own step, because
// the iOS editor only crops squares.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  allowsEditing: false,
  exif: true,
  quality: 1,
};

function convertToPickedImages({ assets }: ImagePicker.ImagePickerResult): PickedImage[] {
  // Both platforms flatten the EXIF dictionaries and use the standard tag name.
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifDateTime: exif?.DateTimeOriginal ?? null,
  }));
}

/** The gallery is the system's picker, which runs outside the app and needs no permission. */
export const imagePicker: ImagePickerService = {
  getPermission: async (source) =>
    source === "camera" ? (await ImagePicker.getCameraPermissionsAsync()).status : "granted",
  requestPermission: async (source) =>
    source === "camera" ? (await ImagePicker.requestCameraPermissionsAsync()).status : "granted",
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
    // Android's fallback for devices without the photo picker ignores `selectionLimit`.
    return convertToPickedImages(result).slice(0, maxCount);
  },
  async getInterruptedImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? convertToPickedImages(result) : [];
  },
};
