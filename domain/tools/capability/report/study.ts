import { formatDraftNumber } from "@/domain/formatting/draftText";
import {
  createMeasurementFormatter,
  type MeasurementFormatter,
} from "@/domain/formatting/measurementFormatter";
import type { NumberFormatter } from "@/domain/formatting/numberFormatter";
import type { NextStep } from "@/domain/report/report";
import type { RichText } from "@/domain/report/richText";

import { INDEX_DECIMALS } from "../bands";
import type {
  CapabilityInputs,
  CapabilityOutputs,
  LimitSide,
} from "../capabilitySchemas";
import { INDEX_LABELS } from "../labels";

/** A capability result with the figures and formatters that its wording shares. */
export interface Study {
  inputs: CapabilityInputs;
  outputs: CapabilityOutputs;
  formatter: NumberFormatter;
  measurement: MeasurementFormatter;
  indexLabel: string;
  requiredIndexText: string;
  /** The sigma behind the primary index. */
  sigma: number;
  nearestLimit: LimitSide;
}

/** The wording of one recommended action. */
export interface Advice {
  title: string;
  sentence: RichText;
  nextStep: NextStep;
}

export function createStudy(
  inputs: CapabilityInputs,
  outputs: CapabilityOutputs,
  formatter: NumberFormatter,
): Study {
  return {
    inputs,
    outputs,
    formatter,
    measurement: createMeasurementFormatter(
      formatter,
      inputs.values,
      inputs.unit,
    ),
    indexLabel: INDEX_LABELS[inputs.primaryIndexName],
    requiredIndexText: formatter.formatFixed(
      inputs.requiredIndex,
      INDEX_DECIMALS,
    ),
    sigma:
      inputs.primaryIndexName === "cpk"
        ? outputs.sigmaWithin
        : outputs.sigmaOverall,
    nearestLimit: outputs.cpk === outputs.cpu ? "upper" : "lower",
  };
}

export function formatDistance(
  { measurement }: Study,
  distance: number,
): string {
  return measurement.appendUnit(measurement.formatSpread(Math.abs(distance)));
}

export function formatPosition({ measurement }: Study, value: number): string {
  return measurement.appendUnit(measurement.formatValue(value));
}

/** Formats a gauge step without the rounding noise of the subtraction that found it. */
export function formatGaugeStep(
  { measurement, formatter }: Study,
  step: number,
): string {
  return measurement.appendUnit(
    formatDraftNumber(Number(step.toPrecision(3)), formatter.decimalMark),
  );
}
