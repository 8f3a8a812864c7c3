import { useState, type ReactElement } from "react";
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BookCaption } from "@/components/goshuin/book-caption";
import { FoldingPage } from "@/components/goshuin/folding-page";
import { GoshuinPaper, PAGE_ASPECT_RATIO } from "@/components/goshuin/goshuin-paper";
import { SPACING } from "@/constants/theme";
import { useBookPaging } from "@/hooks/journal/use-book-paging";
import { useGoshuinLabel } from "@/hooks/journal/use-goshuin";
import type { GoshuinEntry } from "@/model/timeline";

const MAX_PAGE_WIDTH_FRACTION = 0.7;
const MIN_PAGE_WIDTH = 130;

/** The caption and the space around the page, at the default text size. */
const CAPTION_HEIGHT = 124;

/** A decoded photo takes about 12 MB, so only this many screens of pages are mounted. */
const MOUNTED_SCREEN_COUNT = 5;

export type GoshuinPagesProps = {
  entries: GoshuinEntry[];
  totalCount: number;
  onEndReached(): void;
};

/** The goshuin as a folding book, newest first. */
export function GoshuinBook({
  entries,
  totalCount,
  onEndReached,
}: GoshuinPagesProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const [frameHeight, setFrameHeight] = useState(height);
  const formatLabel = useGoshuinLabel(totalCount);
  const { listRef, position, currentIndex, handleScroll, scrollToPage } = useBookPaging(
    entries.length,
    width,
  );
  const currentEntry = entries[currentIndex];
  const freeHeight = frameHeight - paddingBottom - CAPTION_HEIGHT * fontScale;
  const pageWidth = Math.max(
    MIN_PAGE_WIDTH,
    Math.min(width * MAX_PAGE_WIDTH_FRACTION, freeHeight * PAGE_ASPECT_RATIO),
  );

  function selectPage(index: number): void {
    void scrollToPage(index);
    const entry = entries[index];
    if (entry) AccessibilityInfo.announceForAccessibility(formatLabel(entry, index));
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
    >
      <Animated.FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        // Neighbouring pages are drawn outside their own slots.
        removeClippedSubviews={false}
        initialNumToRender={2}
        windowSize={MOUNTED_SCREEN_COUNT}
        data={entries}
        keyExtractor={(entry) => entry.photo.id}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onScroll={handleScroll}
        onEndReached={onEndReached}
        onEndReachedThreshold={MOUNTED_SCREEN_COUNT}
        style={styles.pages}
        renderItem={({ item, index }) => (
          <FoldingPage
            index={index}
            isCurrent={index === currentIndex}
            position={position}
            slotWidth={width}
            pageWidth={pageWidth}
          >
            <GoshuinPaper
              entry={item}
              label={formatLabel(item, index)}
              width={pageWidth}
              resolution="full"
            />
          </FoldingPage>
        )}
      />
      {currentEntry && (
        <BookCaption
          entry={currentEntry}
          index={currentIndex}
          totalCount={totalCount}
          onSelectPage={selectPage}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  pages: { flexGrow: 0, flexShrink: 0 },
});
