/** One bar that splits a total into up to four parts. */
export interface StackedBarChart {
  kind: "stackedBar";
  segments: { label: string; value: number; valueText: string }[];
}
