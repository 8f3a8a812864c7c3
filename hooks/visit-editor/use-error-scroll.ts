import { useRef, type RefObject } from "react";
import { Keyboard, type LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

/** The part of the form that shows why a save did not happen. */
export type ErrorLocation = "top" | "visitDate" | "rating" | "notes";

/** `visitDate` and `rating` are measured inside `card`, the others in the scrolling content. */
type MeasuredPart = "card" | "visitDate" | "rating" | "notes";

type ErrorScroll = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  recordOffset(part: MeasuredPart, event: LayoutChangeEvent): void;
  revealError(location: ErrorLocation): void;
};

/** How much of the card stays visible above its row: all of it at the default text size. */
const ROW_TOP_MARGIN = 160;

function calculateScrollOffset(
  location: ErrorLocation,
  offsets: Record<MeasuredPart, number>,
): number {
  if (location === "top") return 0;
  if (location === "notes") return offsets.notes;
  return offsets.card + Math.max(0, offsets[location] - ROW_TOP_MARGIN);
}

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsets = useRef({ card: 0, visitDate: 0, rating: 0, notes: 0 });
  return {
    scrollRef,
    recordOffset(part, { nativeEvent }) {
      offsets.current[part] = nativeEvent.layout.y;
    },
    revealError(location) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({
        y: calculateScrollOffset(location, offsets.current),
        animated: false,
      });
    },
  };
}
