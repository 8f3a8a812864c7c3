import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ShrineAvatar } from "@/components/shrine/shrine-avatar";
import { OriginBadge } from "@/components/shrine/shrine-badges";
import { ShrineName } from "@/components/shrine/shrine-name";
import { SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import type { ShrineIdentity } from "@/model/shrine";

type ShrineCaptionProps = { shrine: ShrineIdentity; isVisited: boolean; accessory?: ReactNode };

/** The card row that says which shrine a visit or an album belongs to. */
export function ShrineCaption({ shrine, isVisited, accessory }: ShrineCaptionProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      {!isTextLarge && <ShrineAvatar isVisited={isVisited} />}
      <View style={styles.names}>
        <ShrineName shrine={shrine} />
        <OriginBadge origin={shrine.origin} />
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  names: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
});
