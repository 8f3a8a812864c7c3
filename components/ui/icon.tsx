import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
