import { createToolDriver } from "@/test/support/toolDriver";

import { hypothesisTestDefinition } from "./hypothesisTestDefinition";

const { buildText, calculateOutputs, parseDraft } = createToolDriver(
  hypothesisTestDefinition,
);

test.each(["lower", "upper"])(
  "p equals alpha when the null value is the %s end of the Welch interval",
  (end) => {
    expect(
      calculateOutputs({ nullValue: calculateOutputs().interval[end] }).pValue,
    ).toBeCloseTo(0.05, 8);
  },
);

test.each(["lower", "upper"])(
  "p equals alpha when the null value is the %s end of the Wilson interval",
  (end) => {
    const inputs = {
      kind: "oneProportionZ",
      sample: { eventCount: 12, trialCount: 80 },
      nullValue: 0.1,
    };

    expect(
      calculateOutputs({
        ...inputs,
        nullValue: calculateOutputs(inputs).interval[end],
      }).pValue,
    ).toBeCloseTo(0.05, 8);
  },
);

test("the Newcombe interval of 56/70 against 48/80 is 0.0524 to 0.3339", () => {
  const { interval } = calculateOutputs({
    kind: "twoProportionZ",
    firstSample: { eventCount: 56, trialCount: 70 },
    secondSample: { eventCount: 48, trialCount: 80 },
  });

  expect(interval).toEqual({
    lower: expect.closeTo(0.0524, 4),
    upper: expect.closeTo(0.3339, 4),
  });
});

test.each([
  [49, true],
  [50, false],
])(
  "with %i trials at a null proportion of 0.9, hasLowExpectedCount is %s",
  (trialCount, expected) => {
    expect(
      calculateOutputs({
        kind: "oneProportionZ",
        sample: { eventCount: 40, trialCount },
        nullValue: 0.9,
      }).hasLowExpectedCount,
    ).toBe(expected);
  },
);

test.each([
  [
    "paired lists of different lengths",
    { kind: "pairedT", secondValues: "1 2" },
    "secondValues",
  ],
  [
    "paired differences that vary only by rounding",
    {
      kind: "pairedT",
      firstValues: "0.3 1.1 7.7",
      secondValues: "0.2 1.0 7.6",
    },
    "firstValues",
  ],
  [
    "two constant samples",
    { firstValues: "0.1 0.1 0.1", secondValues: "2 2" },
    "firstValues",
  ],
  [
    "a null proportion of 0",
    {
      kind: "oneProportionZ",
      firstEventCount: "1",
      firstTrialCount: "9",
      nullPercent: "0",
    },
    "nullPercent",
  ],
  ["an alpha typed as a fraction", { alphaPercent: "0.05" }, "alphaPercent"],
])("rejects %s", (_name, overrides, field) => {
  expect(Object.keys(parseDraft(overrides).errors)).toEqual([field]);
});

test("calls a result borderline when the test rejects but the interval contains 0", () => {
  expect(
    buildText({
      kind: "twoProportionZ",
      firstSample: { eventCount: 3, trialCount: 100 },
      secondSample: { eventCount: 10, trialCount: 100 },
    }),
  ).toContain("This is borderline");
});
