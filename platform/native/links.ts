import { Linking, Share } from "react-native";

import type { LinkService } from "@/platform/device-services";

export const links: LinkService = {
  // `canOpenURL` is false for any scheme missing from the manifest; `openURL` rejects by itself.
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
