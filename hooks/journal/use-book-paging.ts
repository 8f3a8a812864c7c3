import { useRef, useState, type RefObject } from "react";
import { AccessibilityInfo, type FlatList } from "react-native";
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

type BookPaging = {
  listRef: RefObject<FlatList | null>;
  /** The scroll offset in pages. */
  position: SharedValue<number>;
  currentIndex: number;
  handleScroll: ScrollHandlerProcessed;
  scrollToPage(index: number): Promise<void>;
};

/** Follows a horizontal list of `pageCount` pages, each `slotWidth` wide. */
export function useBookPaging(pageCount: number, slotWidth: number): BookPaging {
  const listRef = useRef<FlatList>(null);
  const position = useSharedValue(0);
  const [nearestIndex, setNearestIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler((event) => {
    position.set(event.contentOffset.x / slotWidth);
  });
  useAnimatedReaction(
    () => Math.round(position.get()),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(setNearestIndex, index);
    },
  );

  // The list bounces past both ends, and a deletion can remove the open page.
  const clampIndex = (index: number): number => Math.max(0, Math.min(index, pageCount - 1));

  return {
    listRef,
    position,
    currentIndex: clampIndex(nearestIndex),
    handleScroll,
    async scrollToPage(requestedIndex) {
      const index = clampIndex(requestedIndex);
      setNearestIndex(index);
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
    },
  };
}
