export interface ParetoBar {
  category: string;
  count: number;
  cumulativePercent: number;
  isHighlighted: boolean;
}

export interface ParetoChart {
  kind: "pareto";
  /** In descending order of count. */
  bars: ParetoBar[];
  totalCount: number;
}
