import * as fc from "fast-check";

import { generateNormalValues } from "@/dev/data/generateValues";
import { buildCapabilityInputs } from "@/dev/data/inputGenerators";
import {
  createToolDriver,
  findUnstorableNumbers,
} from "@/test/support/toolDriver";

import { classifyIndex } from "./bands";
import { calculateCapability } from "./calculateCapability";
import { capabilityDefinition } from "./capabilityDefinition";

const { parseDraft } = createToolDriver(capabilityDefinition);

test.each([
  [0.9949, "notCapable"],
  [0.995, "marginal"],
  [1.3249, "marginal"],
  [1.3296, "capable"],
  [1.665, "excellent"],
])("classifies %d as %s", (index, expectedBand) => {
  expect(classifyIndex(index)).toBe(expectedBand);
});

test.each([
  [
    "no limit",
    { lowerSpecLimit: "", upperSpecLimit: " " },
    "lowerSpecLimit",
    "Enter a lower limit",
  ],
  [
    "equal limits",
    { lowerSpecLimit: "25", upperSpecLimit: "25" },
    "upperSpecLimit",
    "must be above",
  ],
  [
    "a target outside the limits",
    { target: "26" },
    "target",
    "inside the limits",
  ],
  ["one value", { values: "25" }, "values", "at least 2"],
  [
    "fewer values than one subgroup",
    { values: "25 25.01" },
    "values",
    "A subgroup of 5",
  ],
  [
    "equal values",
    { values: "0.1 0.1 0.1", subgroupSize: 1 },
    "values",
    "All values are the same",
  ],
  [
    "zero range in every subgroup",
    { values: "1 1 2 2", subgroupSize: 2 },
    "values",
    "subgroup size to 1",
  ],
])("rejects %s", (_name, overrides, field, expectedMessage) => {
  expect(parseDraft(overrides).errors).toEqual({
    [field]: expect.stringContaining(expectedMessage),
  });
});

test("scaling and shifting values and limits together leaves Cp and Cpk unchanged", () => {
  const scales = fc.double({ min: 0.01, max: 1000, noNaN: true });
  const shifts = fc.integer({ min: -10_000, max: 10_000 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1 }),
      fc.integer({ min: 1, max: 10 }),
      scales,
      shifts,
      (seed, subgroupSize, scale, shift) => {
        const inputs = buildCapabilityInputs({
          values: generateNormalValues(40, seed),
          subgroupSize,
        });
        const transformValue = (value) => value * scale + shift;
        const { cp, cpk } = calculateCapability(inputs);

        const outputs = calculateCapability({
          ...inputs,
          values: inputs.values.map(transformValue),
          lowerSpecLimit: transformValue(inputs.lowerSpecLimit),
          upperSpecLimit: transformValue(inputs.upperSpecLimit),
        });

        expect(outputs).toMatchObject({
          cp: expect.closeTo(cp, 6),
          cpk: expect.closeTo(cpk, 6),
        });
      },
    ),
  );
});

test("accepted values of any magnitude give finite outputs", () => {
  const numbers = fc.oneof(
    fc.integer({ min: -2, max: 2 }),
    fc.double({ min: 1e-30, max: 1e12, noNaN: true }),
  );
  fc.assert(
    fc.property(
      fc.array(numbers, { minLength: 2, maxLength: 40, size: "max" }),
      numbers,
      fc.integer({ min: 1, max: 4 }),
      (values, limit, subgroupSize) => {
        const result = parseDraft({
          values: values.join("\n"),
          lowerSpecLimit: "",
          target: "",
          upperSpecLimit: String(limit),
          subgroupSize,
        });
        fc.pre(result.status === "ok");

        expect(
          findUnstorableNumbers(calculateCapability(result.inputs)),
        ).toEqual([]);
      },
    ),
  );
});
