interface CurveAxis {
  suffix?: string;
  isInteger?: boolean;
}

/** One monotonic curve, with the answer marked on it. */
export interface CurveChart {
  kind: "curve";
  /** In ascending order of x. */
  points: [x: number, y: number][];
  xTitle: string;
  xAxis: CurveAxis;
  /** The y axis runs from 0 to `maximum`. */
  yAxis: CurveAxis & { maximum: number };
  marker: { x: number; y: number; label: string };
}
