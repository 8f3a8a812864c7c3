import type { ReactElement } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { DialogRequest, DialogService } from "@/platform/device-services";

type OpenDialog = { request: DialogRequest<string>; close(actionId: string | null): void };

type DialogButtonProps = { label: string; color: ColorName; onPress(): void };

type Dialogs = { dialogs: DialogService; DialogHost(): ReactElement | null };

function DialogButton({ label, color, onPress }: DialogButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable style={[styles.button, { backgroundColor: colors.fill }]} onPress={onPress}>
      <AppText variant="headline" color={color} style={styles.buttonLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

function Dialog({ request, close }: OpenDialog): ReactElement {
  const colors = useColors();
  return (
    <Modal transparent onRequestClose={() => close(null)}>
      <View style={styles.backdrop}>
        <ScrollView
          testID="dialog"
          role="alertdialog"
          aria-label={request.title}
          style={[styles.dialog, { backgroundColor: colors.card }]}
          contentContainerStyle={styles.content}
        >
          <View style={styles.text}>
            <AppText variant="headline">{request.title}</AppText>
            {request.message ? <AppText color="textSecondary">{request.message}</AppText> : null}
          </View>
          {request.actions.map(({ id, label, isDestructive }) => (
            <DialogButton
              key={id}
              label={label}
              color={isDestructive ? "error" : "text"}
              onPress={() => close(id)}
            />
          ))}
          <DialogButton label={request.cancelLabel} color="text" onPress={() => close(null)} />
        </ScrollView>
      </View>
    </Modal>
  );
}

/** Returns the dialog service and the component that shows its requests, one at a time. */
export function createDialogs(): Dialogs {
  const useQueue = create<OpenDialog[]>(() => []);

  function showDialog<Id extends string>(request: DialogRequest<Id>): Promise<Id | null> {
    return new Promise((resolve) => {
      function close(actionId: string | null): void {
        useQueue.setState((queue) => queue.filter((dialog) => dialog.close !== close), true);
        resolve(actionId as Id | null);
      }
      useQueue.setState((queue) => [...queue, { request, close }], true);
    });
  }

  function DialogHost(): ReactElement | null {
    const dialog = useQueue((queue) => queue[0]);
    return dialog ? <Dialog {...dialog} /> : null;
  }

  return { dialogs: { showDialog }, DialogHost };
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: "#00000066",
  },
  dialog: { flexGrow: 0, width: "100%", maxWidth: 310, borderRadius: 30 },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  text: { gap: SPACING.sm, padding: SPACING.sm },
  button: { justifyContent: "center", padding: SPACING.md, borderRadius: RADIUS.pill },
  buttonLabel: { textAlign: "center" },
});
