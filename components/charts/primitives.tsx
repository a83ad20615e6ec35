import type { ReactElement } from "react";
import { Path, Text } from "react-native-svg";

import type { ColorName } from "@/config/theme/colors";
import { FONT_FAMILIES } from "@/config/theme/typography";
import { useColors } from "@/hooks/useColors";

import { CHART_FONT_SIZE } from "./labelLayout";
import { buildDotsPath, type Point } from "./paths";

/** Half of Inter's cap height. `alignmentBaseline` differs between platforms. */
const BASELINE_OFFSET = CHART_FONT_SIZE * 0.36;

export interface ChartProps<Chart> {
  chart: Chart;
  width: number;
}

interface ChartTextProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: "start" | "middle" | "end";
  color?: ColorName;
  isBold?: boolean;
  children: string;
}

export function ChartText({
  x,
  y,
  anchor = "middle",
  color = "textMuted",
  isBold = false,
  children,
}: ChartTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fill={colors[color]}
      fontSize={CHART_FONT_SIZE}
      fontFamily={isBold ? FONT_FAMILIES.semibold : FONT_FAMILIES.medium}
    >
      {children}
    </Text>
  );
}

interface StrokeProps {
  path: string;
  color: ColorName;
  width?: number;
  isDashed?: boolean;
}

export function Stroke({
  path,
  color,
  width = 1,
  isDashed = false,
}: StrokeProps): ReactElement {
  const colors = useColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinejoin="round"
      strokeDasharray={isDashed ? "4 3" : undefined}
    />
  );
}

export function Fill({
  path,
  color,
}: {
  path: string;
  color: ColorName;
}): ReactElement {
  const colors = useColors();
  return <Path d={path} fill={colors[color]} />;
}

interface HollowDotsProps {
  points: Point[];
  radius: number;
  color: ColorName;
}

export function HollowDots({
  points,
  radius,
  color,
}: HollowDotsProps): ReactElement {
  const colors = useColors();
  return (
    <Path
      d={buildDotsPath(points, radius)}
      fill={colors.card}
      stroke={colors[color]}
      strokeWidth={radius / 2}
    />
  );
}
