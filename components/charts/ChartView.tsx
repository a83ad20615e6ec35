import { useState, type ReactElement } from "react";
import { View } from "react-native";

import type { Chart } from "@/domain/report/charts/chart";

import { BandScaleView } from "./BandScaleView";
import { BarListView } from "./BarListView";
import { ControlChartView } from "./ControlChartView";
import { CurveView } from "./CurveView";
import { DistributionView } from "./DistributionView";
import { FishboneView } from "./FishboneView";
import { HistogramView } from "./HistogramView";
import { ParetoView } from "./ParetoView";
import type { ChartProps } from "./primitives";
import { ProbabilityPlotView } from "./ProbabilityPlotView";
import { SeriesView } from "./SeriesView";
import { StackedBarView } from "./StackedBarView";

function ChartContent({ chart, width }: ChartProps<Chart>): ReactElement {
  switch (chart.kind) {
    case "bandScale":
      return <BandScaleView chart={chart} width={width} />;
    case "control":
      return <ControlChartView chart={chart} width={width} />;
    case "histogram":
      return <HistogramView chart={chart} width={width} />;
    case "probability":
      return <ProbabilityPlotView chart={chart} width={width} />;
    case "curve":
      return <CurveView chart={chart} width={width} />;
    case "barList":
      return <BarListView chart={chart} />;
    case "stackedBar":
      return <StackedBarView chart={chart} />;
    case "series":
      return <SeriesView chart={chart} width={width} />;
    case "pareto":
      return <ParetoView chart={chart} width={width} />;
    case "fishbone":
      return <FishboneView chart={chart} width={width} />;
    case "distribution":
      return <DistributionView chart={chart} width={width} />;
  }
}

interface ChartViewProps {
  chart: Chart;
  /** What a screen reader says instead of the picture. */
  summary: string;
}

/** Draws `chart` at its measured width, so that text is never scaled. */
export function ChartView({ chart, summary }: ChartViewProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) =>
        setWidth(Math.floor(nativeEvent.layout.width))
      }
    >
      {width > 0 && <ChartContent chart={chart} width={width} />}
    </View>
  );
}
