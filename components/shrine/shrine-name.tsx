import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import type { ShrineIdentity } from "@/model/shrine";

type ShrineNameProps = {
  shrine: ShrineIdentity;
  /** Follows the Japanese name in the second line, in place of the shrine's area. */
  detail?: string;
};

/** The two lines that name a shrine in a row or card. */
export function ShrineName({ shrine, detail }: ShrineNameProps): ReactElement {
  const labels = useShrineLabels(shrine);
  const trailingText = detail ?? labels.area;
  const separator = useIsTextLarge() ? "\n" : " · ";
  return (
    <View style={styles.lines}>
      <AppText variant="headline" isMincho={labels.isTitleJapanese} numberOfLines={3}>
        {labels.title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {labels.japaneseName && (
          <AppText variant="caption" color="textSecondary" isMincho>
            {labels.japaneseName}
          </AppText>
        )}
        {labels.japaneseName && trailingText ? separator : ""}
        {trailingText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flexShrink: 1, gap: 2 } });
