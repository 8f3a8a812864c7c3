import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { ShrineRow } from "@/components/shrine/shrine-row";
import { CardSegment } from "@/components/ui/card";
import { QueryView } from "@/components/ui/query-view";
import { useContentPadding } from "@/components/ui/screen";
import { SectionHeading } from "@/components/ui/section";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import type { ResultSection, ShrineSearch } from "@/hooks/shrine-list/use-shrine-search";
import type { SearchRow, ShrineQuery } from "@/model/search/shrine-query";

type ResultItem = SearchRow & {
  /** The section's kind on its first row, when the section needs a heading. */
  headingKind: ResultSection["kind"] | null;
  isFirst: boolean;
  isLast: boolean;
};

function flattenSections(sections: ResultSection[]): ResultItem[] {
  return sections.flatMap(({ kind, rows }, sectionIndex) => {
    const hasHeading = sectionIndex > 0 || (kind !== "results" && kind !== "others");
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
  /** Follows the last row. */
  footer?: ReactElement;
  emptyState: ReactNode;
  onSelect(shrineId: string): void;
};

export function ShrineResults(props: ShrineResultsProps): ReactElement {
  const { query, search, header, footer, emptyState, onSelect } = props;
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const items = search.isError ? [] : flattenSections(search.data ?? []);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.text, query.prefectureCode]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.shrine.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
        ListHeaderComponent={header}
        ListFooterComponent={items.length > 0 ? footer : undefined}
        ListFooterComponentStyle={styles.topGap}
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
              <View style={index > 0 && styles.topGap}>
                <SectionHeading title={t(`list.section.${item.headingKind}`)} />
              </View>
            )}
            <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
              <ShrineRow
                shrine={item.shrine}
                origin={query.origin}
                note={
                  item.matchedAlias
                    ? t("list.matchedAlias", { alias: item.matchedAlias })
                    : undefined
                }
                onPress={() => onSelect(item.shrine.id)}
              />
            </CardSegment>
          </>
        )}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { marginHorizontal: -SCREEN_MARGIN, paddingTop: SPACING.lg },
  topGap: { paddingTop: SPACING.lg },
});
