import { createToolDriver } from "@/test/support/toolDriver";

import { sigmaLevelDefinition } from "./sigmaLevelDefinition";

const { calculateOutputs, buildText, parseDraft } =
  createToolDriver(sigmaLevelDefinition);

test.each([
  [{ kind: "dpmo", knownValue: 0 }, "> 6σ, no defects observed"],
  [{ kind: "dpmo", knownValue: 3.4 }, "a yield of 99.99966%"],
  [{ kind: "dpmo", knownValue: 1e6 }, "A yield of 0% has no sigma level."],
  [{ kind: "sigmaLevel", knownValue: 10 }, "a yield of > 99.9999999999"],
  [{ kind: "sigmaLevel", knownValue: 4 }, "Cut defects by 96% to reach 5σ"],
])("the inputs %j say %j", (overrides, expectedText) => {
  expect(buildText(overrides)).toContain(expectedText);
});

test("bounds the DPMO after zero defects in 5,000 opportunities", () => {
  expect(calculateOutputs({ defectCount: 0 }).dpmoUpperBound).toBeCloseTo(
    1e6 * (1 - 0.05 ** (1 / 5000)),
    6,
  );
});

test("rejects more defects than opportunities", () => {
  expect(parseDraft({ defectCount: "5001" }).errors.defectCount).toContain(
    "(5000)",
  );
});

test("rejects a yield above 100%", () => {
  expect(
    parseDraft({ kind: "yieldPercent", yieldPercent: "100.1" }).errors,
  ).toEqual({ yieldPercent: "The yield must be between 0 and 100." });
});

test("offers both interpretations of the DPMO 6.210 in a comma locale", () => {
  const { errors } = sigmaLevelDefinition.parseDraft(
    { ...sigmaLevelDefinition.emptyDraft, dpmo: "6.210" },
    ",",
  );

  expect(errors.dpmo).toContain("Type 6,210 or 6210");
});

test("accepts a yield with a percent sign", () => {
  expect(
    parseDraft({ kind: "yieldPercent", yieldPercent: "99.5%" }).inputs
      .knownValue,
  ).toBe(99.5);
});
