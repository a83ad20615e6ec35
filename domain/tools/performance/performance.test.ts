import { getReferenceInputs } from "@/test/support/referenceCases";
import { createToolDriver } from "@/test/support/toolDriver";

import { performanceDefinition } from "./performanceDefinition";

test.each([
  ["confirmed", "The two are close"],
  ["sorted-values-change-cpk", "too few values to tell drift from chance"],
  ["drift", "That is the cost of drift"],
])("explains the gap to Cpk in case %s", (caseName, expectedText) => {
  const inputs = {
    ...getReferenceInputs(`capability/${caseName}`),
    primaryIndexName: "ppk",
  };

  expect(createToolDriver(performanceDefinition).buildText(inputs)).toContain(
    expectedText,
  );
});
