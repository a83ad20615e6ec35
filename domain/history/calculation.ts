import type { Headline } from "@/domain/report/headline";
import type { Badge } from "@/domain/report/report";
import type { ToolId } from "@/domain/tools/toolId";

/** What a History row needs. All summaries stay in memory. */
export interface CalculationSummary {
  id: string;
  toolId: ToolId;
  title: string;
  inputHash: string;
  isFavorite: boolean;
  isSample: boolean;
  createdAt: string;
  updatedAt: string;
  headline: Headline;
  badge: Badge;
}

/** Read only when a result opens. The tool validates `inputs` and `outputs`. */
export interface CalculationPayload {
  label: string;
  inputs: unknown;
  outputs: unknown;
}

/** A finished calculation that has no record yet. */
export interface CalculationRun {
  toolId: ToolId;
  payload: CalculationPayload;
  /** The text whose SHA-256 is `inputHash`. */
  hashSource: string;
  isSample: boolean;
  headline: Headline;
  badge: Badge;
}
