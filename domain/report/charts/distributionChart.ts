/** A null distribution centred on 0, with its rejection region and the observed statistic. */
export interface DistributionChart {
  kind: "distribution";
  calculateDensity: (value: number) => number;
  /** The rejection region extends outwards from each. */
  criticalValues: number[];
  statistic: number;
  statisticLabel: string;
}
