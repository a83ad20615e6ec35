import { createToolDriver } from "@/test/support/toolDriver";

import { paretoDefinition } from "./paretoDefinition";

const { buildReport, parseDraft } = createToolDriver(paretoDefinition);

test.each([
  [[75, 20, 5], "Start with the tallest bar"],
  [[27, 25, 24, 24], "Group the counts another way"],
])("the counts %j lead to the step %j", (counts, expectedTitle) => {
  const rows = counts.map((count, index) => ({
    category: `Defect ${index}`,
    count,
  }));

  expect(buildReport({ rows }).nextStep.title).toBe(expectedTitle);
});

test.each([
  [["Dent", ""], "Row 1: enter a count."],
  [["Dent", "0"], "Enter at least one category with a count above 0."],
])("rejects the only row %j", (row, expectedMessage) => {
  expect(parseDraft({ rows: [row] }).errors.rows).toBe(expectedMessage);
});
