import { createToolDriver } from "@/test/support/toolDriver";

import { oeeDefinition } from "./oeeDefinition";

const { buildReport, buildText, parseDraft } = createToolDriver(oeeDefinition);

test("splits the planned time into productive time and three losses", () => {
  expect(buildText()).toContain(
    "Productive time 332.5 min; Stops 60 min; Slow running 70 min; Bad parts 17.5 min.",
  );
});

test.each([
  [{ downtimeMinutes: 120 }, "Downtime loss"],
  [{ goodCount: 100 }, "Quality loss"],
  [{ downtimeMinutes: 0, totalCount: 960, goodCount: 960 }, "No losses"],
])("the inputs %j have the badge %j", (overrides, expectedLabel) => {
  expect(buildReport(overrides).verdict.badge.label).toBe(expectedLabel);
});

test("shows the uncapped performance in the warning", () => {
  expect(buildText({ idealCycleTime: 30 })).toContain(
    "Performance works out at 5000.00%. It is capped at 100%",
  );
});

test.each([
  ["downtimeMinutes", "480"],
  ["downtimeMinutes", "-1"],
  ["downtimeMinutes", ""],
  ["idealCycleTime", "0"],
  ["goodCount", "701"],
])("rejects %s of %j", (field, text) => {
  expect(Object.keys(parseDraft({ [field]: text }).errors)).toEqual([field]);
});
