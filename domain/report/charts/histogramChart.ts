import type { MeasurementFormatter } from "@/domain/formatting/measurementFormatter";
import type { Bins } from "@/domain/statistics/binning";

export type HistogramMarkerKind =
  "lowerLimit" | "upperLimit" | "target" | "mean";

export interface HistogramMarker {
  kind: HistogramMarkerKind;
  value: number;
  valueText: string;
}

export interface NormalCurve {
  label: string;
  mean: number;
  sigma: number;
  isDashed: boolean;
}

export interface HistogramChart {
  kind: "histogram";
  bins: Bins;
  markers: HistogramMarker[];
  curves: NormalCurve[];
  hasCountAxis: boolean;
}

/** Returns the marker of a limit or target that the user entered, or none when `value` is null. */
export function buildInputMarkers(
  kind: HistogramMarkerKind,
  value: number | null,
  measurement: MeasurementFormatter,
): HistogramMarker[] {
  return value === null
    ? []
    : [{ kind, value, valueText: measurement.formatExact(value) }];
}
