/** Up to five lines over the positions 1, 2, 3 and so on. */
export interface SeriesChart {
  kind: "series";
  series: { label: string; values: number[] }[];
}
