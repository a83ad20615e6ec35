import { createNumberFormatter } from "@/domain/formatting/numberFormatter";
import { formatShareText } from "@/domain/report/formatShareText";

/** Returns helpers that run `definition` on its sample data with some properties replaced. */
export function createToolDriver(definition) {
  const buildInputs = (overrides) => ({
    ...definition.sampleInputs,
    ...overrides,
  });

  function calculateOutputs(overrides = {}) {
    return definition.calculateOutputs(buildInputs(overrides));
  }

  function buildReport(
    overrides = {},
    formatter = createNumberFormatter(".", 2),
  ) {
    return definition.buildReport(
      buildInputs(overrides),
      calculateOutputs(overrides),
      formatter,
    );
  }

  /** Returns the shared text, with ordinary spaces. */
  function buildText(
    overrides = {},
    formatter = createNumberFormatter(".", 2),
  ) {
    const report = buildReport(overrides, formatter);
    const inputs = definition.describeDraft(
      definition.formatDraft(buildInputs(overrides), formatter.decimalMark),
      formatter,
    );
    return formatShareText(
      { title: "Title", subtitle: "Date", report, inputs },
      formatter,
    ).replaceAll("\u00A0", " ");
  }

  function parseDraft(overrides = {}) {
    return definition.parseDraft(
      { ...definition.formatDraft(definition.sampleInputs, "."), ...overrides },
      ".",
    );
  }

  return { calculateOutputs, buildReport, buildText, parseDraft };
}

/** Returns each NaN, infinity or -0 inside `value`. */
export function findUnstorableNumbers(value) {
  if (typeof value === "number")
    return Number.isFinite(value) && !Object.is(value, -0) ? [] : [value];
  return typeof value === "object" && value !== null
    ? Object.values(value).flatMap(findUnstorableNumbers)
    : [];
}
