import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ShrineRow } from "@/components/shrine/shrine-row";
import { CardSegment } from "@/components/ui/card";
import { QueryView } from "@/components/ui/query-view";
import { useContentPadding } from "@/components/ui/screen";
import { SectionHeading } from "@/components/ui/section";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import type { ShrineSearch } from "@/hooks/shrine-list/use-shrine-search";
import type { SearchSection } from "@/model/search/search-sections";
import type { ShrineQuery } from "@/model/search/shrine-query";

type ResultItem = SearchSection["rows"][number] & {
  /** The section's kind on its first row, when the section needs a heading. */
  headingKind: SearchSection["kind"] | null;
  isFirst: boolean;
  isLast: boolean;
};

function flattenSections(sections: SearchSection[]): ResultItem[] {
  return sections.flatMap(({ kind, rows }, sectionIndex) => {
    const hasHeading = kind !== "results" || sectionIndex > 0;
    return rows.map((row, index) => ({
      ...row,
      headingKind: hasHeading && index === 0 ? kind : null,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
  });
}

type ShrineResultsProps = {
  query: ShrineQuery;
  search: ShrineSearch;
  /** Scrolls away with the rows. */
  header: ReactElement;
  emptyState: ReactNode;
  onSelect(shrineId: string): void;
};

export function ShrineResults(props: ShrineResultsProps): ReactElement {
  const { query, search, header, emptyState, onSelect } = props;
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const items = search.isError ? [] : flattenSections(search.data ?? []);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.text, query.prefectureCode]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.shrine.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.empty}>
          <QueryView query={search}>{() => emptyState}</QueryView>
        </View>
      }
      onEndReached={search.loadNextPage}
      onEndReachedThreshold={2}
      renderItem={({ item, index }) => (
        <>
          {item.headingKind && (
            <View style={index > 0 && styles.laterHeading}>
              <SectionHeading title={t(`list.section.${item.headingKind}`)} />
            </View>
          )}
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <ShrineRow
              shrine={item.shrine}
              origin={query.origin}
              note={
                item.matchedAlias ? t("list.matchedAlias", { alias: item.matchedAlias }) : undefined
              }
              onPress={() => onSelect(item.shrine.id)}
            />
          </CardSegment>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  empty: { marginHorizontal: -SCREEN_MARGIN, paddingTop: SPACING.lg },
  laterHeading: { paddingTop: SPACING.lg },
});
