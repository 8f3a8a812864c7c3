import { Linking, Share } from "react-native";

import { links } from "@/platform/native/links";

test("opens a URL without asking whether it can be opened", async () => {
  await links.openUrl("tel:+81756417331");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+81756417331");
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("rejects when no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(links.openUrl("tel:+81756417331")).rejects.toThrow("Unable to open URL");
});

test("opens the system settings", async () => {
  await links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("shares text as a message, the only field that Android sends", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await links.shareText("八坂神社");

  expect(share).toHaveBeenCalledWith({ message: "八坂神社" });
});
