interface PercentBar {
  label: string;
  percent: number;
  valueText: string;
  isEmphasized: boolean;
}

/** Horizontal bars on a scale from 0% to 100%. */
export interface BarListChart {
  kind: "barList";
  bars: PercentBar[];
  thresholdPercents: number[];
  /** The overall figure, drawn as a ring beside the bars. */
  ring?: Omit<PercentBar, "isEmphasized">;
}
