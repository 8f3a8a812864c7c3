import { MenuView } from "@expo/ui/community/menu";
import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode, Ref } from "react";
import { Platform, Text } from "react-native";

import { Menu } from "@/platform/native/menu";

const mockShow = jest.fn();

jest.mock("@expo/ui/community/menu", () => ({
  MenuView({ ref, children }: { ref: Ref<object>; children: ReactNode }) {
    require("react").useImperativeHandle(ref, () => ({ show: mockShow }));
    return children;
  },
}));

function renderMenu() {
  const items = [
    { id: "name", label: "Name", isSelected: true, onSelect: jest.fn() },
    { id: "distance", label: "Distance", isSelected: false, isDisabled: true, onSelect: jest.fn() },
    { id: "delete", label: "Delete", isDestructive: true, onSelect: jest.fn() },
  ];
  render(
    <Menu accessibilityLabel="Sort order" items={items}>
      <Text>Name</Text>
    </Menu>,
  );
  return { items, menuProps: screen.UNSAFE_getByType(MenuView).props };
}

test("passes each item's state and attributes", () => {
  expect(renderMenu().menuProps.actions).toEqual([
    { id: "name", title: "Name", state: "on", attributes: {} },
    { id: "distance", title: "Distance", state: "off", attributes: { disabled: true } },
    { id: "delete", title: "Delete", attributes: { destructive: true } },
  ]);
});

test("selects only the pressed item", () => {
  const { items, menuProps } = renderMenu();
  menuProps.onPressAction({ nativeEvent: { event: "delete" } });

  expect(items.map(({ onSelect }) => onSelect.mock.calls.length)).toEqual([0, 0, 1]);
});

test("exposes the trigger as a labelled button", () => {
  renderMenu();

  expect(screen.getByRole("button", { name: "Sort order" })).toHaveTextContent("Name");
});

test("declares the trigger's activate action on Android only", () => {
  renderMenu();

  expect(screen.getByRole("button").props.accessibilityActions).toEqual(
    Platform.OS === "android" ? [{ name: "activate" }] : undefined,
  );
});

test("opens on the trigger's accessibility action", () => {
  renderMenu();
  fireEvent(screen.getByRole("button"), "accessibilityAction");

  expect(mockShow).toHaveBeenCalledTimes(1);
});
