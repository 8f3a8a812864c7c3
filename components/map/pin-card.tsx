import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { PhotoImage } from "@/components/photo/photo-image";
import { ShrineRow } from "@/components/shrine/shrine-row";
import { FloatingSurface } from "@/components/ui/floating-surface";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useShrineWithVisits } from "@/hooks/shrine/use-shrine-with-visits";
import { selectCoverPhoto } from "@/model/cover-photo";
import type { Coordinates } from "@/model/geo";

const RISE_DURATION_MS = 200;

type PinCardProps = { shrineId: string; userPosition: Coordinates | null };

/** The card of the selected pin; it opens the shrine's page. */
export function PinCard({ shrineId, userPosition }: PinCardProps): ReactElement | null {
  const router = useRouter();
  const { data } = useShrineWithVisits(shrineId);
  if (!data) return null;

  const coverPhoto = selectCoverPhoto(data.visits.flatMap((visit) => visit.photos));
  return (
    <Animated.View entering={FadeInDown.duration(RISE_DURATION_MS)}>
      <FloatingSurface style={styles.card}>
        <ShrineRow
          shrine={data.shrine}
          origin={userPosition}
          avatar={coverPhoto && <PhotoImage photo={coverPhoto} style={styles.photo} />}
          accessory={
            <View style={styles.chevron}>
              <Icon name="chevron-right" color="textSecondary" />
            </View>
          }
          onPress={() => router.navigate(`/shrine/${shrineId}`)}
        />
      </FloatingSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, paddingVertical: SPACING.xs },
  photo: { width: 56, height: 56, borderRadius: RADIUS.thumbnail },
  chevron: { marginHorizontal: -SPACING.xs },
});
