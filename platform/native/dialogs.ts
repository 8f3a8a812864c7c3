import { Alert, type AlertButton } from "react-native";

import type { DialogService } from "@/platform/device-services";

export const dialogs: DialogService = {
  showDialog: ({ title, message, cancelLabel, actions }) =>
    new Promise((resolve) => {
      // Android makes the last button the primary one; iOS positions "cancel" by its style.
      const buttons: AlertButton[] = [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(null) },
        ...actions.map(({ id, label, isDestructive }): AlertButton => ({
          text: label,
          style: isDestructive ? "destructive" : "default",
          onPress: () => resolve(id),
        })),
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
    }),
};
