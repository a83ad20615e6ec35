import type { ReactElement } from "react";

import type { FishboneChart } from "@/domain/report/charts/fishboneChart";
import { useLayout } from "@/hooks/useLayout";

import { HorizontalFishbone } from "./fishbone/HorizontalFishbone";
import { VerticalFishbone } from "./fishbone/VerticalFishbone";
import type { ChartProps } from "./primitives";

export function FishboneView({
  chart,
  width,
}: ChartProps<FishboneChart>): ReactElement {
  const { isTablet, isLargeText } = useLayout();
  return isTablet && !isLargeText ? (
    <HorizontalFishbone chart={chart} />
  ) : (
    <VerticalFishbone chart={chart} width={width} />
  );
}
