import { Alert } from "react-native";

import { dialogs } from "@/platform/native/dialogs";

function showDialog() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation();
  const choice = dialogs.showDialog({
    title: "Sign out?",
    cancelLabel: "Cancel",
    actions: [
      { id: "delete", label: "Delete all", isDestructive: true },
      { id: "keep", label: "Keep" },
    ],
  });
  const [, , buttons = [], options] = alert.mock.lastCall!;
  return { choice, buttons, options };
}

test("shows cancel first, then each action in its style", () => {
  expect(showDialog().buttons).toMatchObject([
    { text: "Cancel", style: "cancel" },
    { text: "Delete all", style: "destructive" },
    { text: "Keep", style: "default" },
  ]);
});

test.each([
  ["Cancel", null],
  ["Delete all", "delete"],
  ["Keep", "keep"],
])("resolves the button %s to %s", async (label, expected) => {
  const { choice, buttons } = showDialog();
  buttons.find(({ text }) => text === label)!.onPress!();

  expect(await choice).toBe(expected);
});

test("resolves to null when Android's back button dismisses the dialog", async () => {
  const { choice, options } = showDialog();
  options!.onDismiss!();

  expect(options!.cancelable).toBe(true);
  expect(await choice).toBeNull();
});
