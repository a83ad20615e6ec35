import { createToolDriver } from "@/test/support/toolDriver";

import { imrDefinition } from "./imrDefinition";

const { buildReport, parseDraft } = createToolDriver(imrDefinition);

test.each([
  [19, "In control · preliminary"],
  [20, "In control"],
])("%i points without a signal have the badge %j", (length, expectedLabel) => {
  const values = Array.from({ length }, (_, index) => 10 + (index % 2));

  expect(buildReport({ values }).verdict.badge.label).toBe(expectedLabel);
});

test.each([
  ["1 2", "Enter at least 3 values."],
  ["0.1 0.1 0.1", "All values are the same"],
])("rejects the values %j", (values, expectedMessage) => {
  expect(parseDraft({ values }).errors.values).toContain(expectedMessage);
});
