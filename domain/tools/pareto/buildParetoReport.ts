import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import {
  formatQuantity,
  joinWithAnd,
  pluralize,
} from "@/domain/formatting/phrases";
import type {
  Conclusion,
  NoteSection,
  Report,
  TableSection,
} from "@/domain/report/report";
import { emphasizeText } from "@/domain/report/richText";
import { calculateSum } from "@/domain/statistics/descriptive";

import type { ParetoInputs, ParetoOutputs } from "./paretoSchemas";

const MAX_NAMED_CATEGORY_COUNT = 3;
/** When more than this share of the categories is needed to reach 80%, they are not a vital few. */
const MAX_VITAL_FRACTION = 0.6;

function buildConclusion(
  { bars, totalCount }: ParetoOutputs,
  formatter: NumberFormatter,
): Conclusion {
  const { formatCount, formatWholePercent } = formatter;
  const leadingBars = bars.filter(({ isHighlighted }) => isHighlighted);
  const share = formatWholePercent(
    leadingBars[leadingBars.length - 1].cumulativePercent,
  );
  const names = leadingBars
    .slice(0, MAX_NAMED_CATEGORY_COUNT)
    .map(({ category }) => category);
  if (leadingBars.length > names.length)
    names.push(`${leadingBars.length - names.length} more`);
  const isFlat =
    2 * bars[0].count < totalCount &&
    leadingBars.length > MAX_VITAL_FRACTION * bars.length;
  return {
    verdict: {
      appearance: "figure",
      badge: { label: `${share} of the total`, tone: "neutral" },
      title: `${formatQuantity(leadingBars.length, "category makes", "categories make")} up ${share}`,
      sentence: [
        emphasizeText(joinWithAnd(names)),
        ` ${pluralize(leadingBars.length, "accounts", "account")} for ${formatCount(calculateSum(leadingBars.map(({ count }) => count)))} of the ${formatCount(totalCount)} counted.`,
      ],
    },
    nextStep: isFlat
      ? {
          kind: "investigate",
          title: "Group the counts another way",
          body: "No few categories stand out. Try by machine, shift or supplier, or weigh them by cost.",
        }
      : {
          kind: "reduce",
          title: "Start with the tallest bar",
          body: `Removing “${bars[0].category}” alone would cut the total by ${formatWholePercent(bars[0].cumulativePercent)}. Count again after the fix.`,
        },
  };
}

function buildMergeNotes(
  { rows }: ParetoInputs,
  { bars }: ParetoOutputs,
): NoteSection[] {
  if (rows.length === bars.length) return [];
  return [
    {
      kind: "note",
      tone: "neutral",
      title: "Rows with the same name were added up",
      paragraphs: [
        `${rows.length} rows became ${formatQuantity(bars.length, "category", "categories")}.`,
      ],
    },
  ];
}

function buildCategoryTable(
  { bars }: ParetoOutputs,
  formatter: NumberFormatter,
): TableSection {
  return {
    kind: "table",
    title: "All categories",
    headers: ["Category", "Count", "Cumulative"],
    rows: bars.map(({ category, count, cumulativePercent }, index) => [
      `${index + 1}. ${category}`,
      formatter.formatCount(count),
      formatter.formatPercent(cumulativePercent),
    ]),
  };
}

export function buildParetoReport(
  inputs: ParetoInputs,
  outputs: ParetoOutputs,
  formatter: NumberFormatter,
): Report {
  const { bars, totalCount } = outputs;
  const highlightedCount = bars.filter(
    ({ isHighlighted }) => isHighlighted,
  ).length;
  return {
    headline: {
      label: "To reach 80%",
      prefix: "",
      figure: { kind: "text", value: `${highlightedCount} of ${bars.length}` },
    },
    ...buildConclusion(outputs, formatter),
    sections: [
      {
        kind: "chart",
        title: "Largest first",
        subtitle: "Bars are counts; the line is the running share",
        summary: `The running share reaches 80% at bar ${highlightedCount} of ${bars.length}.`,
        chart: { kind: "pareto", bars, totalCount },
      },
      ...buildMergeNotes(inputs, outputs),
    ],
    details: [buildCategoryTable(outputs, formatter)],
  };
}
