import type { ToolId } from "@/domain/tools/toolId";

import type { CalculationSummary } from "./calculation";

/** Letters whose diacritic Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ß: "ss",
};

export interface HistoryFilter {
  query: string;
  toolId: ToolId | null;
}

function foldCaseAndAccents(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(
      /[\u0300-\u036f]|[øłđß]/g,
      (character) => BASE_LETTERS[character] ?? "",
    );
}

export function filterSummaries(
  summaries: CalculationSummary[],
  filter: HistoryFilter,
): CalculationSummary[] {
  const query = foldCaseAndAccents(filter.query.trim());
  return summaries.filter(
    ({ toolId, title }) =>
      (filter.toolId === null || toolId === filter.toolId) &&
      (query === "" || foldCaseAndAccents(title).includes(query)),
  );
}
