export type BandGrade = "poor" | "fair" | "good" | "best";

/** A horizontal scale of coloured bands with one marked value. */
export interface BandScaleChart {
  kind: "bandScale";
  /** Contiguous and ascending; together they span the axis. */
  bands: { from: number; to: number; grade: BandGrade }[];
  /** A label that would overlap the emphasized one is omitted. */
  ticks: { value: number; label: string; isEmphasized: boolean }[];
  value: number;
  interval: { lower: number; upper: number } | null;
}
