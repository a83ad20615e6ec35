import { csvParse } from "d3-dsv";
import { readFileSync } from "node:fs";

import { createToolDriver } from "@/test/support/toolDriver";

import { aqlDefinition } from "./aqlDefinition";
import { INSPECTION_LEVELS } from "./aqlSchemas";
import { findCodeLetter, findSamplingPlan } from "./samplingPlans";

const { buildReport, buildText, parseDraft } = createToolDriver(aqlDefinition);
const readTable = (name) =>
  csvParse(readFileSync(`test/fixtures/tables/${name}.csv`, "utf8"));

test("all 1,249 plans match the reference table", () => {
  expect.assertions(1249);
  for (const row of readTable("aql-single-sampling-plans")) {
    expect({
      row,
      ...findSamplingPlan(row.code_letter, row.aql, row.severity),
    }).toEqual({
      row,
      planLetter: row.plan_letter,
      sampleSize: Number(row.sample_size),
      acceptanceNumber: Number(row.acceptance_number),
    });
  }
});

test.each(readTable("aql-code-letters"))(
  "code letters match at both ends of the range from $lot_min",
  (row) => {
    for (const lotSize of [Number(row.lot_min), Number(row.lot_max || 1e12)]) {
      expect(
        INSPECTION_LEVELS.map((level) => findCodeLetter(lotSize, level)),
      ).toEqual(INSPECTION_LEVELS.map((level) => row[level]));
    }
  },
);

test("the binomial curve gives 91% at the AQL and a limiting quality of 7.6%", () => {
  expect(buildText()).toContain(
    "91% at AQL 1.0. A lot with 7.6% defective items",
  );
});

test("the curve is Poisson above AQL 10", () => {
  // n = 2 and Ac = 1 at 25 defects per 100 items: e^−0.5·(1 + 0.5).
  const { chart } = buildReport({ lotSize: 8, aql: "25" }).sections[1];

  expect(chart.marker.y).toBeCloseTo(150 * Math.exp(-0.5), 8);
});

test("shows both letters after an arrow", () => {
  expect(buildText({ lotSize: 200 })).toContain("G, arrow to H");
});

test("omits the curve under full inspection", () => {
  expect(buildReport({ lotSize: 10 }).sections.map(({ kind }) => kind)).toEqual(
    ["metrics", "table"],
  );
});

test.each([
  ["", null],
  ["0", 0],
])("parses the defect count %j as %p", (defectCount, expected) => {
  expect(parseDraft({ defectCount }).inputs.defectCount).toBe(expected);
});

test("rejects a lot of one", () => {
  expect(parseDraft({ lotSize: "1" }).errors).toEqual({
    lotSize: "The lot size must be at least 2.",
  });
});
