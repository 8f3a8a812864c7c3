import { type MenuAction, MenuView } from "@expo/ui/community/menu";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { MenuItem, MenuProps } from "@/platform/views";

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
  return (
    <MenuView
      actions={items.map(convertToAction)}
      onPressAction={({ nativeEvent }) =>
        items.find(({ id }) => id === nativeEvent.event)?.onSelect()
      }
    >
      {/* MenuView leaves the role and label of the trigger to its child. */}
      <View accessible accessibilityRole="button" accessibilityLabel={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}
