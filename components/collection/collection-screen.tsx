import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CompletionMark } from "@/components/collection/completion-mark";
import { ShrinesMap } from "@/components/map/shrines-map";
import { CompletionSummary } from "@/components/progress/completion-summary";
import { ShrineRow } from "@/components/shrine/shrine-row";
import { AppText } from "@/components/ui/app-text";
import { Card, CardSegment } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { Screen, useContentPadding } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useUserLocation } from "@/hooks/location/use-user-location";
import { useLanguage } from "@/hooks/use-language";
import type { CollectionProgress } from "@/model/collection-progress";
import { selectDescription, selectName } from "@/model/language";

const VIEWS = ["list", "map"] as const;

type CollectionProps = { collection: CollectionProgress };

function CollectionList({ collection }: CollectionProps): ReactElement {
  const router = useRouter();
  const language = useLanguage();
  const contentPadding = useContentPadding();
  const { position } = useUserLocation();
  return (
    <FlashList
      data={collection.shrines}
      keyExtractor={(shrine) => shrine.id}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <Card style={styles.summary}>
          <CompletionSummary label={selectName(collection, language)} completion={collection}>
            <CompletionMark completion={collection} sealSize={72} />
          </CompletionSummary>
          <AppText color="textSecondary">{selectDescription(collection, language)}</AppText>
        </Card>
      }
      renderItem={({ item: shrine, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === collection.shrines.length - 1}>
          <ShrineRow
            shrine={shrine}
            origin={position}
            onPress={() => router.navigate(`/shrine/${shrine.id}`)}
          />
        </CardSegment>
      )}
    />
  );
}

export function CollectionScreen({ collection }: CollectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [view, setView] = useState<(typeof VIEWS)[number]>("list");
  return (
    <Screen>
      <StackHeader title={selectName(collection, language)} />
      <View style={styles.control}>
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`collection.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === "list" ? (
        <CollectionList collection={collection} />
      ) : (
        <ShrinesMap shrines={collection.shrines} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  summary: { marginBottom: SPACING.lg },
});
