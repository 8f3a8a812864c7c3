import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ToriiIcon } from "@/components/ui/torii-icon";
import { RADIUS } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type ShrineAvatarProps = { isVisited: boolean; size?: number };

export function ShrineAvatar({ isVisited, size = 44 }: ShrineAvatarProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isVisited ? colors.accent : colors.fill;
  return (
    <View style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <ToriiIcon
        size={size * (isVisited ? 0.6 : 0.52)}
        color={isVisited ? "onAccent" : "textSecondary"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.thumbnail },
});
