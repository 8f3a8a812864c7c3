import { type MenuAction, type MenuComponentRef, MenuView } from "@expo/ui/community/menu";
import { type ReactElement, useRef } from "react";
import { Platform, View } from "react-native";

import type { MenuItem, MenuProps } from "@/platform/views";

// On iOS the trigger is inside a native button, which assistive technology activates by itself.
const TRIGGER_ACTIONS = Platform.OS === "android" ? [{ name: "activate" }] : undefined;

function convertToAction(item: MenuItem): MenuAction {
  return {
    id: item.id,
    title: item.label,
    // Any `state` makes the item a toggle on iOS, so a plain command has none.
    ...(item.isSelected !== undefined && { state: item.isSelected ? "on" : "off" }),
    attributes: { disabled: item.isDisabled, destructive: item.isDestructive },
  };
}

export function Menu({ accessibilityLabel, items, children }: MenuProps): ReactElement {
  const menuRef = useRef<MenuComponentRef>(null);
  return (
    <MenuView
      ref={menuRef}
      actions={items.map(convertToAction)}
      onPressAction={({ nativeEvent }) =>
        items.find(({ id }) => id === nativeEvent.event)?.onSelect()
      }
    >
      {/* MenuView leaves the accessibility of the trigger to its child. */}
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityActions={TRIGGER_ACTIONS}
        onAccessibilityAction={() => menuRef.current?.show()}
      >
        {children}
      </View>
    </MenuView>
  );
}
