import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ToriiIcon } from "@/components/ui/torii-icon";
import { useColors } from "@/hooks/use-theme";

type SealProps = {
  /** Two or three kanji, such as "満願". A seal reads the same in both languages. */
  inscription: string;
  label: string;
  size: number;
};

/** A vermilion stamp that marks an achievement. */
export function Seal({ inscription, label, size }: SealProps): ReactElement {
  const colors = useColors();
  const ring = { borderColor: colors.accent, borderRadius: size };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.outerRing,
        ring,
        { width: size, height: size, borderWidth: size / 24, padding: size / 32 },
      ]}
    >
      <View style={[styles.innerRing, ring]}>
        <ToriiIcon size={size * 0.34} color="accent" />
        <AppText
          isMincho
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.21, lineHeight: size * 0.28 }}
        >
          {inscription}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerRing: { transform: [{ rotate: "-8deg" }] },
  innerRing: { flex: 1, alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
