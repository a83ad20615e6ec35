import { formatDraftNumber } from "@/domain/formatting/draftText";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type {
  ChartSection,
  Metric,
  NoteSection,
  Report,
  TableSection,
} from "@/domain/report/report";

import {
  createEstimateFormatter,
  type EstimateFormatter,
} from "./estimateFormatter";
import { summarizeSample } from "./estimates";
import type {
  HypothesisTestInputs,
  HypothesisTestOutputs,
} from "./hypothesisTestSchemas";
import { createNullDistribution } from "./nullDistribution";
import { buildTestConclusion } from "./testConclusion";
import { TEST_DESCRIPTIONS } from "./testKinds";

function getStatisticSymbol({
  degreesOfFreedom,
}: HypothesisTestOutputs): string {
  return degreesOfFreedom === null ? "z" : "t";
}

function buildDistributionSection(
  { alternative }: HypothesisTestInputs,
  outputs: HypothesisTestOutputs,
  formatter: NumberFormatter,
): ChartSection {
  const { statistic, criticalValue, degreesOfFreedom } = outputs;
  const statisticLabel = `${getStatisticSymbol(outputs)} = ${formatter.formatStatistic(statistic)}`;
  return {
    kind: "chart",
    title: "What chance alone would give",
    subtitle: "A result in the red zone counts as real",
    summary: `${statisticLabel} is ${outputs.isNullRejected ? "inside" : "outside"} the rejection region.`,
    chart: {
      kind: "distribution",
      calculateDensity:
        createNullDistribution(degreesOfFreedom).calculateDensity,
      criticalValues: {
        twoSided: [-criticalValue, criticalValue],
        less: [-criticalValue],
        greater: [criticalValue],
      }[alternative],
      statistic,
      statisticLabel,
    },
  };
}

function buildMetrics(
  outputs: HypothesisTestOutputs,
  formatter: NumberFormatter,
): Metric[] {
  const { degreesOfFreedom } = outputs;
  const isInteger =
    degreesOfFreedom !== null && Number.isInteger(degreesOfFreedom);
  return [
    {
      label: getStatisticSymbol(outputs),
      value: formatter.formatStatistic(outputs.statistic),
      caption: "Test statistic",
    },
    {
      label: "df",
      value: isInteger
        ? formatter.formatCount(degreesOfFreedom)
        : formatter.formatStatistic(degreesOfFreedom),
      caption: "Degrees of freedom",
    },
  ];
}

function buildDecisionNote(
  inputs: HypothesisTestInputs,
  { isNullRejected }: HypothesisTestOutputs,
  estimates: EstimateFormatter,
  formatter: NumberFormatter,
): NoteSection {
  const alphaText = formatDraftNumber(inputs.alpha, formatter.decimalMark, 2);
  return {
    kind: "note",
    title: isNullRejected
      ? "Reject the null hypothesis"
      : "Fail to reject the null hypothesis",
    paragraphs: [
      `The null hypothesis says that ${TEST_DESCRIPTIONS[inputs.kind].subject} is ${estimates.nullValueText}. If so, p is the chance of a result at least this extreme. Here it is ${isNullRejected ? "at or below" : "above"} α = ${alphaText}.`,
    ],
  };
}

function buildSamplesTable(
  inputs: HypothesisTestInputs,
  { formatEstimate }: EstimateFormatter,
  formatter: NumberFormatter,
): TableSection {
  const samples =
    "sample" in inputs
      ? [
          {
            name: inputs.kind === "pairedT" ? "Differences" : "Sample",
            sample: inputs.sample,
          },
        ]
      : [
          { name: "First", sample: inputs.firstSample },
          { name: "Second", sample: inputs.secondSample },
        ];
  return {
    kind: "table",
    title: "The data in short",
    headers: TEST_DESCRIPTIONS[inputs.kind].isProportion
      ? ["", "Checked", "Defective", "Rate"]
      : ["", "Count", "Mean", "Std dev."],
    rows: samples.map(({ name, sample }) => {
      if ("eventCount" in sample) {
        const { trialCount, eventCount } = sample;
        return [
          name,
          formatter.formatCount(trialCount),
          formatter.formatCount(eventCount),
          `${formatter.formatSignificant((100 * eventCount) / trialCount, 3)}%`,
        ];
      }
      const { sampleSize, mean, standardDeviation } = summarizeSample(sample);
      return [
        name,
        formatter.formatCount(sampleSize),
        formatEstimate(mean),
        formatEstimate(standardDeviation),
      ];
    }),
  };
}

export function buildHypothesisTestReport(
  inputs: HypothesisTestInputs,
  outputs: HypothesisTestOutputs,
  formatter: NumberFormatter,
): Report {
  const estimates = createEstimateFormatter(
    inputs,
    outputs.standardError,
    formatter,
  );
  return {
    headline: {
      label: TEST_DESCRIPTIONS[inputs.kind].name,
      prefix: "",
      figure: { kind: "pValue", value: outputs.pValue },
    },
    ...buildTestConclusion(inputs, outputs, estimates, formatter),
    sections: [
      buildDistributionSection(inputs, outputs, formatter),
      {
        kind: "metrics",
        title: "Test figures",
        metrics: buildMetrics(outputs, formatter),
      },
      buildDecisionNote(inputs, outputs, estimates, formatter),
      buildSamplesTable(inputs, estimates, formatter),
    ],
    details: [],
  };
}
