import { createToolDriver } from "@/test/support/toolDriver";

import { classifyGrr } from "./calculateGageRr";
import { gageRrDefinition } from "./gageRrDefinition";
import { pasteReadings } from "./pasteReadings";

const { buildReport, buildText, parseDraft } =
  createToolDriver(gageRrDefinition);

test.each([
  [9.994, "acceptable"],
  [9.995, "marginal"],
  [30.004, "marginal"],
  [30.005, "unacceptable"],
])("classifies %d percent as %s", (percent, expected) => {
  expect(classifyGrr(percent)).toBe(expected);
});

test("an acceptable verdict is not green when most ranges are 0", () => {
  const measurements = [
    [
      [1, 1],
      [1, 1.1],
    ],
    [
      [9, 9],
      [9, 9],
    ],
  ];

  expect(buildReport({ measurements }).verdict.badge).toEqual({
    label: "Acceptable · provisional",
    tone: "neutral",
  });
});

test("says when the tolerance verdict differs", () => {
  expect(buildText({ tolerance: 0.1 })).toContain(
    "Against the tolerance it is unacceptable.",
  );
});

test("lists a cell whose range exceeds D4 times the mean range", () => {
  const measurements = structuredClone(
    gageRrDefinition.sampleInputs.measurements,
  );
  measurements[3][1][0] += 0.3;

  expect(buildText({ measurements })).toContain("Measure again: part 4 by B.");
});

test("rejects a total variation of 0", () => {
  const grids = Array(5).fill(Array(15).fill(["0.1", "0.1", "0.1"]));

  expect(parseDraft({ grids }).errors.grids).toContain("no variation");
});

test("splits pasted columns between the operators", () => {
  const grids = pasteReadings(
    { ...gageRrDefinition.emptyDraft, trialCount: 2 },
    0,
    [["1", "2", "3", "4"]],
  );

  expect([grids[0][0], grids[1][0]]).toEqual([
    ["1", "2"],
    ["3", "4"],
  ]);
});
