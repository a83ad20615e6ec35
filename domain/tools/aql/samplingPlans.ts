import type { AqlValue, InspectionLevel, Severity } from "./aqlSchemas";
import { CODE_LETTER_TABLE, PLAN_TABLES } from "./iso2859Tables";

const ARROW_STEPS: Partial<Record<string, number>> = { "↓": 1, "↑": -1 };

interface SamplingPlan {
  planLetter: string;
  sampleSize: number;
  acceptanceNumber: number;
}

/** Returns the rows of a text table, each keyed by the table's first line. */
function parseTextTable(text: string): Record<string, string>[] {
  const [headers, ...rows] = text
    .trim()
    .split("\n")
    .map((line) => line.trim().split(/ +/));
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
  );
}

export const CODE_LETTER_ROWS = parseTextTable(CODE_LETTER_TABLE);

const PLAN_ROWS: Record<Severity, Record<string, string>[]> = {
  normal: parseTextTable(PLAN_TABLES.normal),
  tightened: parseTextTable(PLAN_TABLES.tightened),
  reduced: parseTextTable(PLAN_TABLES.reduced),
};

export function findCodeLetter(
  lotSize: number,
  inspectionLevel: InspectionLevel,
): string {
  const row = CODE_LETTER_ROWS.findLast(({ from }) => lotSize >= Number(from));
  if (!row)
    throw new RangeError(`lotSize must be at least 2, received ${lotSize}`);
  return row[inspectionLevel];
}

/** Looks up a plan. An arrow leads to the first plan in its direction, which also sets the sample size. */
export function findSamplingPlan(
  codeLetter: string,
  aql: AqlValue,
  severity: Severity,
): SamplingPlan {
  const rows = PLAN_ROWS[severity];
  let rowIndex = rows.findIndex(({ code }) => code === codeLetter);
  const step = ARROW_STEPS[rows[rowIndex][aql]] ?? 0;
  while (rows[rowIndex][aql] in ARROW_STEPS) rowIndex += step;
  const row = rows[rowIndex];
  return {
    planLetter: row.code,
    sampleSize: Number(row.n),
    acceptanceNumber: Number(row[aql]),
  };
}
