import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollectionRow } from "@/components/collection/collection-row";
import { ShrineRow } from "@/components/shrine/shrine-row";
import { CardGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useUserLocation } from "@/hooks/location/use-user-location";
import {
  countRemaining,
  selectCollectionGoal,
  type CollectionProgress,
} from "@/model/collection-progress";

type GoalSectionProps = { collections: CollectionProgress[] };

/** The collection closest to done and the shrine to visit next for it. */
export function GoalSection({ collections }: GoalSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { position } = useUserLocation();
  const goal = selectCollectionGoal(collections, position);
  if (!goal) return null;

  const { collection, nextShrine } = goal;
  return (
    <Section
      title={t(collection.visitedCount > 0 ? "collection.closest" : "collection.first")}
      detail={t("collection.remaining", { count: countRemaining(collection) })}
    >
      <CardGroup>
        <CollectionRow collection={collection} />
        <ShrineRow
          shrine={nextShrine}
          origin={position}
          note={t(position ? "collection.nearest" : "collection.next")}
          onPress={() => router.navigate(`/shrine/${nextShrine.id}`)}
        />
      </CardGroup>
    </Section>
  );
}
