import type { ReactElement } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

const VIEW_BOX = { width: 100, height: 64 };
const CURVE_PATH = "M4 59C32 59 35 7 50 7S68 59 96 59";
const LIMITS_PATH = "M4 5V59M96 5V59";

interface BrandMarkProps {
  width: number;
  /** In view-box units. */
  strokeWidth: number;
}

/** A bell curve between two limit lines, for a navy background. */
export function BrandMark({
  width,
  strokeWidth,
}: BrandMarkProps): ReactElement {
  const { onBrand } = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path d={CURVE_PATH} fill={onBrand} fillOpacity={0.18} />
        <Path
          d={CURVE_PATH + LIMITS_PATH}
          fill="none"
          stroke={onBrand}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
