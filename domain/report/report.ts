import type { Chart } from "./charts/chart";
import type { Headline } from "./headline";
import type { RichText } from "./richText";

export const TONES = ["success", "warning", "danger", "neutral"] as const;
export type Tone = (typeof TONES)[number];

/** Stored with the summary, so `label` must not depend on the decimals setting. */
export interface Badge {
  label: string;
  tone: Tone;
}

export interface Verdict {
  /**
   * "figure" leads with the headline figure; "provisional" mutes it;
   * "decision" leads with the badge at display size instead.
   */
  appearance: "figure" | "provisional" | "decision";
  badge: Badge;
  title: string;
  sentence: RichText;
  /** A compact chart that locates the headline figure. */
  scale?: { chart: Chart; caption: string };
}

export type NextStepKind =
  | "center"
  | "reduce"
  | "investigate"
  | "measure"
  | "collect"
  | "monitor"
  | "proceed"
  | "stop";

export interface NextStep {
  kind: NextStepKind;
  title: string;
  body: string;
}

export interface Metric {
  label: string;
  value: string;
  caption: string;
}

export interface Check {
  tone: Tone;
  title: string;
  detail: string;
}

export interface MetricsSection {
  kind: "metrics";
  /** Heads the section in shared text; the tiles show no title. */
  title: string;
  metrics: Metric[];
}

export interface ChartSection {
  kind: "chart";
  title: string;
  subtitle: string;
  /** Replaces the picture for screen readers and in shared text. */
  summary: string;
  /** Spans both columns on a tablet. */
  isFullWidth?: boolean;
  chart: Chart;
}

export interface ChecksSection {
  kind: "checks";
  title: string;
  checks: Check[];
}

export interface TableSection {
  kind: "table";
  title: string;
  /** Omitted for a list of label and value pairs. */
  headers?: string[];
  rows: string[][];
}

export interface NoteSection {
  kind: "note";
  title: string;
  tone?: Tone;
  paragraphs: string[];
}

export interface RankedItem {
  title: string;
  scoreText: string;
  /** The score as a share of its maximum. */
  percent: number;
  /** The labelled factors whose product is the score. */
  factors: string[];
  details: string[];
  alert: string | null;
}

export interface RankingSection {
  kind: "ranking";
  title: string;
  thresholdPercent: number;
  items: RankedItem[];
}

export type ReportSection =
  | MetricsSection
  | ChartSection
  | ChecksSection
  | TableSection
  | NoteSection
  | RankingSection;

/** Everything that the Result screen, shared text and History say about one calculation. */
export interface Report {
  headline: Headline;
  verdict: Verdict;
  nextStep: NextStep;
  sections: ReportSection[];
  /** Shown collapsed, after `sections`. */
  details: ReportSection[];
}

export type Conclusion = Pick<Report, "verdict" | "nextStep">;
