import { useRef, useState, type ReactElement } from "react";
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { MenuProps } from "@/platform/views";

const MENU_WIDTH = 240;

/** Puts the menu on the side of `trigger` that has more space, and inside the window. */
function useMenuPosition(trigger: LayoutRectangle): ViewStyle {
  const window = useWindowDimensions();
  const maxLeft = window.width - MENU_WIDTH - SCREEN_MARGIN;
  const left = Math.max(SCREEN_MARGIN, Math.min(trigger.x, maxLeft));
  const top = Math.max(SPACING.xxl, trigger.y + trigger.height + SPACING.xs);
  const bottom = Math.max(SPACING.xxl, window.height - trigger.y + SPACING.xs);
  const offset = top < bottom ? { top } : { bottom };
  return { left, ...offset, maxHeight: window.height - Math.min(top, bottom) - SPACING.xxl };
}

export function Menu({ accessibilityLabel, items, children }: MenuProps): ReactElement {
  const colors = useColors();
  const triggerRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [trigger, setTrigger] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const position = useMenuPosition(trigger);

  function measureTrigger(): void {
    triggerRef.current?.measureInWindow((x, y, width, height) =>
      setTrigger({ x, y, width, height }),
    );
  }

  return (
    <>
      <Pressable
        ref={triggerRef}
        role="button"
        aria-label={accessibilityLabel}
        aria-expanded={isOpen}
        onPressIn={measureTrigger}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Pressable>
      {isOpen && (
        <Modal transparent onRequestClose={() => setIsOpen(false)}>
          <Pressable
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onLayout={measureTrigger}
            onPress={() => setIsOpen(false)}
          />
          <ScrollView
            role="menu"
            aria-label={accessibilityLabel}
            style={[styles.menu, position, { backgroundColor: colors.raised }]}
          >
            {items.map((item) => (
              <Touchable
                key={item.id}
                role="menuitem"
                aria-selected={item.isSelected}
                disabled={item.isDisabled}
                style={styles.item}
                onPress={() => {
                  setIsOpen(false);
                  item.onSelect();
                }}
              >
                <AppText
                  variant="row"
                  color={item.isDestructive ? "error" : "text"}
                  style={styles.label}
                >
                  {item.label}
                </AppText>
                {item.isSelected && <Icon name="check" size={20} color="accent" />}
              </Touchable>
            ))}
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: "absolute",
    width: MENU_WIDTH,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: "0 8px 32px #00000040",
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
