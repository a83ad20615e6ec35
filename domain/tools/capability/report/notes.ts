import {
  capitalize,
  formatNumberedItems,
  formatQuantity,
  joinWithAnd,
  pluralize,
} from "@/domain/formatting/phrases";
import type { NoteSection } from "@/domain/report/report";
import { roundHalfUp } from "@/domain/statistics/rounding";

import { BAND_EDGES, INDEX_DECIMALS, roundIndex } from "../bands";
import type { Study } from "./study";

const MAX_QUOTED_VALUE_COUNT = 6;
const MAX_LISTED_GROUP_COUNT = 40;

function buildSortedNote({ outputs }: Study): NoteSection | null {
  if (!outputs.isMonotonic) return null;
  return {
    kind: "note",
    tone: "warning",
    title: "Were these values sorted?",
    paragraphs: [
      "They only ever move one way. Sorting hides the part-to-part variation and inflates Cp and Cpk. Enter them in the order the parts were made.",
    ],
  };
}

function buildOutOfSpecNote({
  inputs,
  outputs,
  measurement,
}: Study): NoteSection | null {
  const numbers = outputs.outOfSpecValueNumbers;
  if (numbers.length === 0) return null;
  const quoteValue = (number: number): string =>
    `value ${number} is ${measurement.appendUnit(measurement.formatExact(inputs.values[number - 1]))}`;
  const list =
    numbers.length <= MAX_QUOTED_VALUE_COUNT
      ? joinWithAnd(numbers.map(quoteValue))
      : formatNumberedItems("value", numbers, MAX_LISTED_GROUP_COUNT);
  return {
    kind: "note",
    tone: "danger",
    title: `${formatQuantity(numbers.length, "value is", "values are")} out of spec`,
    paragraphs: [`${capitalize(list)}. Rule out a typing error first.`],
  };
}

function buildIncompleteSubgroupNote({
  inputs,
  outputs,
}: Study): NoteSection | null {
  const remainder = outputs.valueCount % inputs.subgroupSize;
  if (remainder === 0) return null;
  return {
    kind: "note",
    tone: "neutral",
    title: "The last subgroup is incomplete",
    paragraphs: [
      `It has ${remainder} of ${inputs.subgroupSize} values. ${pluralize(remainder, "That value counts", "They count")} in the average and the overall figures, but not in the short-term spread or the control charts.`,
    ],
  };
}

/** Explains a displayed index that is below a threshold which it reaches at two decimals. */
function buildRoundingNote({
  inputs,
  outputs,
  formatter,
  indexLabel,
}: Study): NoteSection | null {
  const index = outputs.verdict.assessedIndex;
  const roundedIndex = roundIndex(index);
  const isAtThreshold = [
    ...Object.values(BAND_EDGES),
    inputs.requiredIndex,
  ].includes(roundedIndex);
  if (!isAtThreshold || roundHalfUp(index, formatter.decimals) >= roundedIndex)
    return null;
  return {
    kind: "note",
    tone: "neutral",
    title: "Judged at 2 decimals",
    paragraphs: [
      `${indexLabel} ${formatter.formatStatistic(index)} rounds to ${formatter.formatFixed(roundedIndex, INDEX_DECIMALS)}.`,
    ],
  };
}

export function buildDataNotes(study: Study): NoteSection[] {
  return [
    buildSortedNote(study),
    buildOutOfSpecNote(study),
    buildIncompleteSubgroupNote(study),
    buildRoundingNote(study),
  ].filter((note) => note !== null);
}

export function buildReconciliationNote({
  outputs,
  formatter,
}: Study): NoteSection {
  const { formatStatistic } = formatter;
  const { cpk, ppk, pooledCpk } = outputs;
  const source =
    pooledCpk === null
      ? "the change from each value to the next"
      : "the range inside each subgroup";
  return {
    kind: "note",
    title: "Why Excel or Minitab may differ",
    paragraphs: [
      `Cpk ${formatStatistic(cpk)} uses the short-term spread, taken from ${source}.`,
      `A spreadsheet’s STDEV takes the spread of all values together. A “Cpk” built on it gives ${formatStatistic(ppk)}, which is really Ppk.`,
      pooledCpk === null
        ? "Minitab’s default for single readings gives the same Cpk. Its confidence interval is narrower, because it does not allow for neighbouring changes sharing a value."
        : `By default, Minitab pools the subgroups’ standard deviations, which gives Cpk ${formatStatistic(pooledCpk)}. Choose its Rbar estimate to match Specline.`,
    ],
  };
}
