import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import { buildControlChartSections } from "@/domain/report/controlChartSections";
import type { Report } from "@/domain/report/report";
import {
  buildIndividualsSeries,
  buildSubgroupSeries,
  calculateControlCharts,
} from "@/domain/statistics/controlCharts";
import { splitIntoSubgroups } from "@/domain/statistics/subgroups";

import type {
  CapabilityInputs,
  CapabilityOutputs,
  RecommendedAction,
} from "../capabilitySchemas";
import { buildBadge } from "./badge";
import {
  buildBandScale,
  buildHistogramSection,
  buildProbabilitySection,
} from "./charts";
import { buildChecksSection } from "./checks";
import { buildFiguresTable, buildIndexMetrics, buildPpmTable } from "./figures";
import {
  adviseImproveResolution,
  adviseInvestigateDistribution,
  adviseStabilize,
} from "./invalidModelAdvice";
import { buildDataNotes, buildReconciliationNote } from "./notes";
import { adviseCollectData, adviseMaintain } from "./requirementMetAdvice";
import { adviseOnMissedRequirement } from "./requirementMissedAdvice";
import { createStudy, type Advice, type Study } from "./study";

const ADVICE_BUILDERS: Record<RecommendedAction, (study: Study) => Advice> = {
  improveResolution: adviseImproveResolution,
  stabilize: adviseStabilize,
  investigateDistribution: adviseInvestigateDistribution,
  recenter: adviseOnMissedRequirement,
  shiftMean: adviseOnMissedRequirement,
  reduceVariation: adviseOnMissedRequirement,
  maintain: adviseMaintain,
  collectData: adviseCollectData,
};

export function buildCapabilityReport(
  inputs: CapabilityInputs,
  outputs: CapabilityOutputs,
  formatter: NumberFormatter,
): Report {
  const { values, subgroupSize, primaryIndexName } = inputs;
  const { verdict, stability } = outputs;
  const study = createStudy(inputs, outputs, formatter);
  const { title, sentence, nextStep } =
    ADVICE_BUILDERS[verdict.recommendedAction](study);

  const series =
    subgroupSize === 1
      ? buildIndividualsSeries(values)
      : buildSubgroupSeries(splitIntoSubgroups(values, subgroupSize));
  const charts = calculateControlCharts(series);
  const { locationSection, rangeSection } = buildControlChartSections(
    series,
    charts,
    study.measurement,
  );
  const histogramSection = buildHistogramSection(study);
  const [leadingChart, supportingChart] =
    stability.status === "unstable"
      ? [locationSection, histogramSection]
      : [histogramSection, locationSection];

  return {
    headline: {
      label: study.indexLabel,
      prefix: `${study.indexLabel} `,
      figure: { kind: "statistic", value: outputs[primaryIndexName] },
    },
    verdict: {
      appearance: verdict.isProvisional ? "provisional" : "figure",
      badge: buildBadge(study),
      title,
      sentence,
      scale: verdict.isModelValid ? buildBandScale(study) : undefined,
    },
    nextStep,
    sections: [
      ...buildDataNotes(study),
      leadingChart,
      buildChecksSection(study, charts),
      buildIndexMetrics(study),
      supportingChart,
    ],
    details: [
      rangeSection,
      buildProbabilitySection(study),
      buildFiguresTable(study),
      buildPpmTable(study),
      buildReconciliationNote(study),
    ],
  };
}
