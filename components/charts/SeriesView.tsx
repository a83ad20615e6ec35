import { scaleLinear } from "d3-scale";
import { Fragment, type ReactElement } from "react";
import { Svg } from "react-native-svg";

import { SERIES_COLORS } from "@/config/theme/colors";
import type { SeriesChart } from "@/domain/report/charts/seriesChart";
import { findExtent } from "@/domain/statistics/descriptive";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { measureYAxisWidth, X_AXIS_HEIGHT, XAxis, YAxis } from "./axes";
import { Legend } from "./Legend";
import { buildDotsPath, buildLinePath, type Point } from "./paths";
import { Fill, Stroke, type ChartProps } from "./primitives";
import { createOrdinalTicks, createTicks } from "./ticks";

const PLOT_HEIGHT = 180;
const PLOT_INSET = 8;
const TICK_COUNT = 4;

export function SeriesView({
  chart: { series },
  width,
}: ChartProps<SeriesChart>): ReactElement {
  const formatter = useNumberFormatter();
  const positionCount = series[0].values.length;
  const { minimum, maximum } = findExtent(
    series.flatMap(({ values }) => values),
  );
  const y = scaleLinear([minimum, maximum], [PLOT_HEIGHT, PLOT_INSET]).nice(
    TICK_COUNT,
  );
  const yTicks = createTicks(y, TICK_COUNT, formatter);
  const plotLeft = measureYAxisWidth(yTicks);
  const x = scaleLinear(
    [1, positionCount],
    [plotLeft + PLOT_INSET, width - PLOT_INSET],
  );
  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT + X_AXIS_HEIGHT}>
        <YAxis ticks={yTicks} left={plotLeft} right={width} />
        {series.map(({ label, values }, seriesIndex) => {
          const points = values.map((value, index): Point => [
            x(index + 1),
            y(value),
          ]);
          return (
            <Fragment key={label}>
              <Stroke
                path={buildLinePath(points)}
                color={SERIES_COLORS[seriesIndex]}
                width={1.5}
              />
              <Fill
                path={buildDotsPath(points, 2.5)}
                color={SERIES_COLORS[seriesIndex]}
              />
            </Fragment>
          );
        })}
        <XAxis
          ticks={createOrdinalTicks(x, positionCount)}
          y={PLOT_HEIGHT}
          chartWidth={width}
        />
      </Svg>
      <Legend
        items={series.map(({ label }, index) => ({
          label,
          color: SERIES_COLORS[index],
          shape: "dot",
        }))}
      />
    </>
  );
}
