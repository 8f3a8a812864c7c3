import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { SYSTEM_SETTINGS_URL } from "@/dev/stand-ins/simulated-device";
import { createUnreadableImageFile } from "@/tests/support/image-files";
import { pressButton } from "@/tests/support/press-button";
import {
  addPhotos,
  answerDialog,
  createSmallImage,
  listStoredVisits,
  renderNewVisit,
  renderVisitEdit,
  saveEditor,
  selectPhotoAction,
  selectRating,
  waitForEditorToClose,
  waitForFileCount,
} from "@/tests/support/visit-screens";

/** Opens a rated new visit with one photo for each of `widths`. */
async function renderWithPhotos(...widths: number[]) {
  const app = await renderNewVisit();
  await selectRating(4);
  const images = [];
  for (const width of widths) images.push(await createSmallImage({ width }));
  await addPhotos(app, images);
  return app;
}

describe("adding", () => {
  test("a pick stops at the twentieth photo and the sources go", async () => {
    const app = await renderWithPhotos(80);
    const image = await createSmallImage();

    await addPhotos(app, Array(25).fill(image), 20);

    expect(screen.queryByRole("button", { name: "Camera" })).not.toBeOnTheScreen();
    expect((await saveEditor(app)).photos).toHaveLength(20);
  });

  test("progress is shown and Save waits for it", async () => {
    const app = await renderNewVisit();
    const image = await createSmallImage();
    const { decodeImage } = app.services.images;
    let finishDecoding = () => {};
    const decoding = new Promise<void>((resolve) => (finishDecoding = resolve));
    jest
      .spyOn(app.services.images, "decodeImage")
      .mockImplementationOnce(decodeImage)
      .mockImplementationOnce((uri) => decoding.then(() => decodeImage(uri)));
    app.picker.pickedImages.push(image, image);

    await pressButton("Gallery");

    await screen.findByRole("progressbar", { name: "Adding photo 2 of 2" });
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    finishDecoding();
    await screen.findByRole("button", { name: "Save", disabled: false });
  });

  test("an unreadable image is reported and the others are added", async () => {
    const app = await renderNewVisit();

    await addPhotos(app, [createUnreadableImageFile(), await createSmallImage()], 1);

    expect(screen.getByText("Couldn’t add a photo")).toBeOnTheScreen();
    expect(screen.getByText(/The file is damaged/)).toBeOnTheScreen();
  });

  test("a full disk is named and the visit keeps its photos", async () => {
    const app = await renderWithPhotos(80);
    await app.setSwitches({ isDiskFull: true });
    app.picker.pickedImages.push(await createSmallImage());

    await pressButton("Camera");

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect((await saveEditor(app)).photos).toHaveLength(1);
  });

  test("refusing the camera leaves the gallery and a settings link", async () => {
    const app = await renderNewVisit({
      switches: { cameraPermission: "undetermined", permissionAnswer: "denied" },
    });

    await pressButton("Camera");
    await pressButton("Open Settings");

    expect(screen.queryByRole("button", { name: "Camera" })).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Gallery" })).toBeOnTheScreen();
    expect(app.getHandoffs().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test("a source returns once it is allowed in the settings", async () => {
    const app = await renderNewVisit({ switches: { galleryPermission: "denied" } });
    await screen.findByText("Photo access is off");

    await app.setSwitches({ galleryPermission: "granted" });

    expect(await screen.findByRole("button", { name: "Gallery" })).toBeOnTheScreen();
  });

  test("a photo's date is offered and can become the visit's", async () => {
    const app = await renderWithPhotos(80);
    await addPhotos(app, [await createSmallImage({ exifDateTime: "2024:05:16 23:52:38" })], 2);
    expect(screen.getByText("Taken on 16 May 2024")).toBeOnTheScreen();

    await pressButton("Use this date");

    expect((await saveEditor(app)).visitDate).toBe("2024-05-16");
  });
});

describe("the menu of a photo", () => {
  test("moves it", async () => {
    const app = await renderWithPhotos(81, 82, 83);

    await selectPhotoAction("Photo 3 of 3", "Move to start");
    await selectPhotoAction("Photo 2 of 3", "Move later");

    expect((await saveEditor(app)).photos.map((photo) => photo.width)).toEqual([83, 82, 81]);
  });

  test("marks it as a goshuin, which sets the tag", async () => {
    const app = await renderWithPhotos(80);

    await selectPhotoAction("Photo 1 of 1", "Mark as goshuin");

    expect(screen.getByRole("checkbox", { name: "Goshuin" })).toBeChecked();
    expect(await saveEditor(app)).toMatchObject({
      tags: ["goshuin"],
      photos: [{ isGoshuin: true }],
    });
  });

  test("removes an unsaved photo with its files", async () => {
    const app = await renderWithPhotos(81, 82);

    await selectPhotoAction("Photo 1 of 2", "Remove photo");

    await waitForFileCount(app, 2);
    expect((await saveEditor(app)).photos).toMatchObject([{ width: 82 }]);
  });

  test("removes a stored photo when the visit is saved", async () => {
    const app = await renderVisitEdit({ pictures: ["sunset"] });

    await selectPhotoAction("Photo 1 of 1", "Remove photo");

    expect((await saveEditor(app)).photos).toEqual([]);
    await waitForFileCount(app, 0);
  });
});

describe("discarding", () => {
  test("deletes the files of unsaved photos", async () => {
    const app = await renderWithPhotos(80, 80);

    await pressButton("Close");
    await answerDialog("Discard");

    await waitForEditorToClose();
    expect(await app.store.photoDirectory.listFileNames()).toEqual([]);
  });

  test("keeps a stored photo that was removed in the editor", async () => {
    const app = await renderVisitEdit({ pictures: ["sunset"] });
    await selectPhotoAction("Photo 1 of 1", "Remove photo");

    await pressButton("Close");
    await answerDialog("Discard");

    await waitForEditorToClose();
    expect(await listStoredVisits(app)).toMatchObject([{ photos: [{ hasLocalFile: true }] }]);
    expect(await app.store.photoDirectory.listFileNames()).toHaveLength(2);
  });
});

describe("cropping", () => {
  async function renderCrop() {
    const app = await renderWithPhotos(80);
    await selectPhotoAction("Photo 1 of 1", "Crop or rotate");
    const layout = { width: 390, height: 600 };
    fireEvent(screen.getByTestId("crop-canvas"), "layout", { nativeEvent: { layout } });
    return app;
  }

  async function finishCrop() {
    await pressButton("Done");
    await waitFor(() => expect(screen.queryByTestId("crop-canvas")).not.toBeOnTheScreen());
  }

  test("a rotated goshuin page replaces the photo and its files", async () => {
    const app = await renderCrop();
    await pressButton("Rotate right");
    await userEvent.press(screen.getByRole("radio", { name: "Goshuin" }));

    await finishCrop();

    expect((await saveEditor(app)).photos).toMatchObject([{ width: 55, height: 80 }]);
    await waitForFileCount(app, 2);
  });

  test("a screen reader shrinks the crop", async () => {
    const app = await renderCrop();
    fireEvent(screen.getByRole("adjustable", { name: "Crop area" }), "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });

    await finishCrop();

    expect((await saveEditor(app)).photos).toMatchObject([{ width: 73, height: 55 }]);
  });

  test("a full disk is named and the crop step stays open", async () => {
    const app = await renderCrop();
    await pressButton("Rotate right");
    await app.setSwitches({ isDiskFull: true });

    await pressButton("Done");

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByTestId("crop-canvas")).toBeOnTheScreen();
  });
});
