import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorName } from "@/constants/theme";
import { TORII_PATH, TORII_VIEW_BOX_SIZE } from "@/constants/torii";
import { useColors } from "@/hooks/use-theme";

type ToriiIconProps = { size: number; color: ColorName };

export function ToriiIcon({ size, color }: ToriiIconProps): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${TORII_VIEW_BOX_SIZE} ${TORII_VIEW_BOX_SIZE}`}>
      <Path d={TORII_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
