/** A normal probability plot of unsorted `values` against the fitted `mean` and `sigma`. */
export interface ProbabilityChart {
  kind: "probability";
  values: number[];
  mean: number;
  sigma: number;
}
