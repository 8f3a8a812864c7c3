import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoImage } from "@/components/photo/photo-image";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { GoshuinEntry } from "@/model/timeline";

/** Width over height of the usual goshuin book, 11 by 16 cm. */
export const PAGE_ASPECT_RATIO = 11 / 16;

type GoshuinPaperProps = {
  entry: GoshuinEntry;
  label: string;
  width: number;
  resolution: "thumbnail" | "full";
  /** A caption under the paper. */
  children?: ReactNode;
};

/** A goshuin, uncropped on its page. It opens its visit. */
export function GoshuinPaper(props: GoshuinPaperProps): ReactElement {
  const { entry, label, width, resolution, children } = props;
  const router = useRouter();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(`/visit/${entry.visit.id}`)}
      style={{ width }}
    >
      <View
        style={[
          styles.paper,
          { backgroundColor: colors.paper, boxShadow: `0 3px ${width / 18}px ${colors.shadow}` },
        ]}
      >
        <PhotoImage
          photo={entry.photo}
          resolution={resolution}
          contentFit="contain"
          style={styles.photo}
        />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  paper: { aspectRatio: PAGE_ASPECT_RATIO, borderRadius: SPACING.xs },
  photo: { flex: 1, borderRadius: SPACING.xs },
});
