import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { VisitRow } from "@/components/journal/visit-row";
import { CardSegment } from "@/components/ui/card";
import { useContentPadding } from "@/components/ui/screen";
import { SectionHeading } from "@/components/ui/section";
import { SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { formatCalendarDate } from "@/model/calendar-date";
import type { TimelineEntry } from "@/model/timeline";
import type { CalendarDate } from "@/model/visit";

type VisitListProps = {
  ref?: Ref<FlashListRef<TimelineEntry>>;
  entries: TimelineEntry[];
  /** Scrolls away with the rows. */
  header?: ReactElement;
  showsNotes?: boolean;
  /** Neighbouring visits with one heading share a card. The default heading is the month. */
  formatHeading?(visitDate: CalendarDate): string;
  onEndReached(): void;
};

export function VisitList(props: VisitListProps): ReactElement {
  const { ref, entries, header, showsNotes = false, formatHeading, onEndReached } = props;
  const language = useLanguage();

  function getHeading(index: number): string | null {
    const visitDate = entries[index]?.visit.visitDate;
    if (!visitDate) return null;
    return formatHeading?.(visitDate) ?? formatCalendarDate(visitDate, "monthYear", language);
  }

  return (
    <FlashList
      ref={ref}
      data={entries}
      keyExtractor={(entry) => entry.visit.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      renderItem={({ item, index }) => {
        const heading = getHeading(index);
        const isFirst = heading !== getHeading(index - 1);
        return (
          <>
            {isFirst && heading && (
              <View style={index > 0 ? styles.laterHeading : styles.firstHeading}>
                <SectionHeading title={heading} />
              </View>
            )}
            <CardSegment isFirst={isFirst} isLast={heading !== getHeading(index + 1)}>
              <VisitRow entry={item} showsNotes={showsNotes} />
            </CardSegment>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  firstHeading: { paddingTop: SPACING.xs },
  laterHeading: { paddingTop: SPACING.lg },
});
