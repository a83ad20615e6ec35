import type { DecimalMark } from "@/domain/formatting/decimalMark";
import {
  DraftReader,
  type FieldErrors,
  type ParseResult,
} from "@/domain/parsing/draftReader";
import { readAlpha } from "@/domain/parsing/readAlpha";

import { estimateParameter } from "./estimates";
import type {
  HypothesisTestDraft,
  HypothesisTestInputs,
  TestSettings,
} from "./hypothesisTestSchemas";
import {
  readMeanSample,
  readPairedSample,
  readProportionSample,
} from "./readSamples";
import { TEST_DESCRIPTIONS } from "./testKinds";

/** Each member of the inputs union without its settings. */
type TestData<Inputs = HypothesisTestInputs> = Inputs extends TestSettings
  ? Omit<Inputs, keyof TestSettings>
  : never;

function readNullValue(
  reader: DraftReader,
  draft: HypothesisTestDraft,
): number | null {
  const { nullField } = TEST_DESCRIPTIONS[draft.kind];
  if (nullField === null) return 0;
  const { name, label } = nullField;
  if (name !== "nullPercent")
    return reader.readNumber(name, draft[name], `the ${label.toLowerCase()}`);
  const proportion = reader.readPercent(name, draft[name], "the target rate", {
    minimum: 0,
    maximum: 100,
  });
  return proportion === 0 || proportion === 1
    ? reader.addError(name, "The target rate must be above 0% and below 100%.")
    : proportion;
}

function readTestData(
  reader: DraftReader,
  draft: HypothesisTestDraft,
): TestData | null {
  const { kind } = draft;
  switch (kind) {
    case "oneSampleT": {
      const sample = readMeanSample(reader, draft, "first");
      return sample && { kind, sample };
    }
    case "pairedT": {
      const sample = readPairedSample(reader, draft);
      return sample && { kind, sample };
    }
    case "oneProportionZ": {
      const sample = readProportionSample(reader, draft, "first");
      return sample && { kind, sample };
    }
    case "welchT": {
      const firstSample = readMeanSample(reader, draft, "first");
      const secondSample = readMeanSample(reader, draft, "second");
      return firstSample && secondSample && { kind, firstSample, secondSample };
    }
    case "twoProportionZ": {
      const firstSample = readProportionSample(reader, draft, "first");
      const secondSample = readProportionSample(reader, draft, "second");
      return firstSample && secondSample && { kind, firstSample, secondSample };
    }
  }
}

function describeZeroStandardError({
  kind,
  entryMode,
}: HypothesisTestDraft): FieldErrors {
  if (TEST_DESCRIPTIONS[kind].isProportion)
    return {
      firstEventCount:
        "The test needs at least one defective item and one good item across the two groups.",
    };
  if (entryMode === "summary")
    return {
      firstStandardDeviation: "The standard deviation must be more than 0.",
    };
  const cause =
    kind === "pairedT"
      ? "Every pair differs by the same amount"
      : "The values do not vary";
  return {
    firstValues: `${cause}, so the test has no spread to work with. Measure with a finer gauge.`,
  };
}

export function parseHypothesisTestDraft(
  draft: HypothesisTestDraft,
  decimalMark: DecimalMark,
): ParseResult<HypothesisTestInputs> {
  const reader = new DraftReader(decimalMark);
  const data = readTestData(reader, draft);
  const nullValue = readNullValue(reader, draft);
  const alpha = readAlpha(reader, draft);
  if (data === null || nullValue === null || alpha === null)
    return reader.getFailure();

  const unit = TEST_DESCRIPTIONS[draft.kind].isProportion
    ? ""
    : draft.unit.trim();
  const inputs = {
    ...data,
    alternative: draft.alternative,
    alpha,
    nullValue,
    unit,
  };
  return estimateParameter(inputs).standardError > 0
    ? { status: "ok", inputs }
    : { status: "invalid", errors: describeZeroStandardError(draft) };
}
