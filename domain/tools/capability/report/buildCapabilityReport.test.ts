import { createNumberFormatter } from "@/domain/formatting/numberFormatter";
import { getReferenceInputs } from "@/test/support/referenceCases";
import { createToolDriver } from "@/test/support/toolDriver";

import { capabilityDefinition } from "../capabilityDefinition";

const { buildReport, buildText } = createToolDriver(capabilityDefinition);
const getInputs = (caseName) => getReferenceInputs(`capability/${caseName}`);

test.each([
  ["confirmed", "Excellent", "success"],
  ["bore-diameter-sample", "Marginal", "warning"],
  ["excess-variation", "Not capable", "danger"],
  ["acceptance-check-2", "Excellent · provisional", "neutral"],
  ["unconfirmed", "Capable · not yet proven", "neutral"],
  ["ppk-required-1.67", "Capable · below 1.67", "warning"],
  [
    "out-of-spec-in-incomplete-subgroup",
    "Excellent · 2 out of spec",
    "warning",
  ],
  ["skewed", "Marginal · adjusted", "warning"],
  ["drift", "Unstable", "warning"],
  ["bimodal", "Not bell-shaped", "warning"],
  ["two-valued", "Gauge too coarse", "warning"],
])("case %s has the badge %j", (caseName, label, tone) => {
  expect(buildReport(getInputs(caseName)).verdict.badge).toEqual({
    label,
    tone,
  });
});

test.each([
  [
    "bore-diameter-sample",
    "Expect about 1 part in 3,800 above the upper limit.",
  ],
  ["bore-diameter-sample", "Lower the average by 0.013 mm"],
  ["acceptance-check-2", "Measure about 33 more parts"],
  ["upper-limit-only", "cut the spread by 16%"],
  [
    "mean-outside-limit",
    "The average itself, 10.00 mm, is above the upper limit.",
  ],
  ["zero-is-a-limit", "Is zero a physical bound?"],
  ["mistyped-value", "Value 3 is 100.0 mm."],
  ["incomplete-last-subgroup", "It has 2 of 3 values."],
  ["confirmed", "fewer than 1 in a million"],
  ["unconfirmed", "too close to confirm"],
  ["excess-variation", "from 0.108 mm down to 0.0627 mm"],
  ["drift", "it delivered Ppk 0.82, which is not capable"],
  [
    "skewed",
    "Cpk is 1.04, below the 1.33 you need. Expect about 1 part in 590",
  ],
  ["coarse-gauge", "allowing for steps of 0.01 mm"],
  ["skew-away-from-limit", "the cause may be skew"],
  ["skewed-random-4", "Every measured part passed"],
])("case %s says %j", (caseName, expectedText) => {
  expect(buildText(getInputs(caseName))).toContain(expectedText);
});

test.each(["drift", "bimodal", "two-valued"])(
  "case %s has no forecast",
  (caseName) => {
    expect(buildText(getInputs(caseName))).not.toContain("Expect");
  },
);

test("asks about sorting when the values are monotonic", () => {
  const values = [...capabilityDefinition.sampleInputs.values].sort(
    (a, b) => a - b,
  );

  expect(buildText({ values })).toContain("Were these values sorted?");
});

test("explains rounding when more decimals show an index below its band edge", () => {
  expect(
    buildText(getInputs("unconfirmed"), createNumberFormatter(".", 4)),
  ).toContain("Cpk 1.3277 rounds to 1.33.");
});

test("reconciles with the STDEV and pooled-sigma indices", () => {
  expect(buildReport().details.at(-1).paragraphs.join(" ")).toMatch(
    /gives 1\.15, which is really Ppk.*gives Cpk 1\.16/,
  );
});

test("bins a coarse gauge's readings in whole gauge steps", () => {
  expect(
    buildReport(getInputs("coarse-gauge")).sections[0].chart.bins.width,
  ).toBeCloseTo(0.01, 10);
});

test.each([
  [0, "Is zero a physical bound?"],
  [0.001, "Raise the low readings"],
])(
  "skewed values near a lower limit of %d get advice on that side",
  (lowerSpecLimit, expectedTitle) => {
    const values = [0.3, 0.13, 0.33, 1.12, 0.16, 0.2, 0.08, 0.64];

    const { nextStep } = buildReport({
      values,
      lowerSpecLimit,
      upperSpecLimit: 2.82,
      target: null,
      subgroupSize: 1,
    });

    expect(nextStep.title).toBe(expectedTitle);
  },
);
