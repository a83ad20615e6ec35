import { createToolDriver } from "@/test/support/toolDriver";

import { xbarRDefinition } from "./xbarRDefinition";

const parseRows = (rows) =>
  createToolDriver(xbarRDefinition).parseDraft({ subgroupSize: 2, rows });

test("ignores trailing blank rows and cells beyond the subgroup size", () => {
  expect(
    parseRows([["1", "2", "x"], ["2", "4"], ["", "", "7"], []]).inputs
      .subgroups,
  ).toEqual([
    [1, 2],
    [2, 4],
  ]);
});

test.each([
  [
    "a blank cell",
    [
      ["1", ""],
      ["2", "4"],
    ],
    "Subgroup 1, value 2: enter a value.",
  ],
  ["one subgroup", [["1", "2"]], "at least 2 subgroups"],
  [
    "a mean range of 0",
    [
      ["1", "1"],
      ["2", "2"],
    ],
    "finer gauge",
  ],
  ["1,002 values", Array(501).fill(["1", "2"]), "There are 1002 values"],
])("rejects %s", (_name, rows, expectedMessage) => {
  expect(parseRows(rows).errors.rows).toContain(expectedMessage);
});
