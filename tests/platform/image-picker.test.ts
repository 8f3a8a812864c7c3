import * as ImagePicker from "expo-image-picker";

import { imagePicker } from "@/platform/native/image-picker";

jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: async () => ({ status: "undetermined" }),
  requestCameraPermissionsAsync: async () => ({ status: "denied" }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const RESULT = {
  canceled: false,
  assets: [
    {
      uri: "file:///a.heic",
      width: 0,
      height: 0,
      exif: { DateTimeOriginal: "2024:05:16 10:52:38" },
    },
    { uri: "file:///b.png", width: 10, height: 10, exif: null },
  ],
} as ImagePicker.ImagePickerResult;

const PICKED_IMAGES = [
  { uri: "file:///a.heic", exifDateTime: "2024:05:16 10:52:38" },
  { uri: "file:///b.png", exifDateTime: null },
];

beforeEach(() => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(RESULT);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
});

test("returns each image with its EXIF date", async () => {
  expect(await imagePicker.pickImages("gallery", 20)).toEqual(PICKED_IMAGES);
});

test("opens the gallery for several originals, up to the limit", async () => {
  await imagePicker.pickImages("gallery", 3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3, quality: 1 }),
  );
});

test("opens the camera with EXIF and without the system crop", async () => {
  await imagePicker.pickImages("camera", 1);

  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsEditing: false, exif: true, mediaTypes: ["images"] }),
  );
});

test("returns no images when the user cancels", async () => {
  expect(await imagePicker.pickImages("camera", 1)).toEqual([]);
});

test.each([
  ["camera", "undetermined", "denied"],
  ["gallery", "granted", "granted"],
] as const)("reports the %s permission as %s, then %s", async (source, current, requested) => {
  expect(await imagePicker.getPermission(source)).toBe(current);
  expect(await imagePicker.requestPermission(source)).toBe(requested);
});

test.each([
  ["a result", RESULT, PICKED_IMAGES],
  ["an error", { code: "ERR_FAILED_TO_READ_FILE", message: "Failed" }, []],
  ["nothing", null, []],
])("handles an interrupted pick that left %s", async (_name, result, expected) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

  expect(await imagePicker.getInterruptedImages()).toEqual(expected);
});
