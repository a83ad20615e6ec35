import * as fc from "fast-check";

import { createToolDriver } from "@/test/support/toolDriver";

import { calculatePowerAtSize, findSampleSize } from "./calculatePower";
import { powerDefinition } from "./powerDefinition";

const { buildText, calculateOutputs, parseDraft } =
  createToolDriver(powerDefinition);

test("finds the smallest sample size that reaches the power", () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      createRange(0.01, 1.5),
      createRange(0.01, 0.1),
      createRange(0.5, 0.99),
      (meanDifference, alpha, power) => {
        const design = { meanDifference, standardDeviation: 1, alpha };
        const size = findSampleSize(design, power);

        expect(
          [size - 1, size].map(
            (candidate) => calculatePowerAtSize(design, candidate) >= power,
          ),
        ).toEqual([false, true]);
      },
    ),
  );
});

test("an extreme difference needs two parts a group", () => {
  expect(calculateOutputs({ meanDifference: 1e9 })).toEqual({
    sampleSize: 2,
    power: 1,
    beta: 0,
  });
});

test("rejects a difference that needs more than a million parts", () => {
  expect(
    parseDraft({ meanDifference: "0.001" }).errors.meanDifference,
  ).toContain("more than a million");
});

test("does not quote a power of 79.8% as 80%", () => {
  expect(buildText({ kind: "solvePower", sampleSize: 41 })).toContain(
    "find it 79% of the time",
  );
});
