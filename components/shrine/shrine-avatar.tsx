import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ToriiIcon } from "@/components/ui/torii-icon";
import { RADIUS } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

const AVATAR_SIZE = 44;

export function ShrineAvatar({ isVisited }: { isVisited: boolean }): ReactElement {
  const colors = useColors();
  const backgroundColor = isVisited ? colors.accent : colors.fill;
  return (
    <View style={[styles.avatar, { backgroundColor }]}>
      <ToriiIcon
        size={AVATAR_SIZE * (isVisited ? 0.6 : 0.52)}
        color={isVisited ? "onAccent" : "textSecondary"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.thumbnail,
  },
});
