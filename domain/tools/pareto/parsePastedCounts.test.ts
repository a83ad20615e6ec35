import * as fc from "fast-check";

import { parsePastedCounts } from "./parsePastedCounts";

test.each([
  [
    "tabs with a title, header and total",
    "March\n\nDefect\tCount\nDent\t12\nBad weld\t7\nTotal\t19",
  ],
  ["a CSV", "Defect,Count\r\nDent,12\r\nBad weld,7\r\n"],
  ["a German total", "Dent;12\nBad weld;7\nSumme;19"],
  ["a total with a longer name", "Dent;12\nBad weld;7\nTotal defects;19"],
  ["semicolons", "Dent;12\nBad weld;7"],
  ["spaces", "Dent 12\nBad weld: 7"],
  ["counts before categories", "12\tDent\n7\tBad weld"],
  ["row numbers and percentages", "1\tDent\t12\t63%\n2\tBad weld\t7\t37%"],
])("parses %s", (_name, text) => {
  expect(parsePastedCounts(text).value.rows).toEqual([
    ["Dent", "12"],
    ["Bad weld", "7"],
  ]);
});

test.each([
  ["two count columns", "Dent\t12\t9\nBurr\t7\t3", "just two columns"],
  [
    "a comma that may be a thousands mark",
    "Line 1,200\nLine 2,150",
    "where the count starts",
  ],
  [
    "an ambiguous line with a trailing space",
    "Dent 1,200 \nBurr 1,300 ",
    "where the count starts",
  ],
  ["several counts on one line", "Scratch 55, Dent 30", "a line of its own"],
  ["101 rows", "Dent\t1\n".repeat(101), "the limit is 100"],
])("refuses %s", (_name, text, expectedMessage) => {
  expect(parsePastedCounts(text).message).toContain(expectedMessage);
});

test("keeps a category whose name starts with Total", () => {
  expect(parsePastedCounts("Dent;12\nTotal runout;7").value.rows).toHaveLength(
    2,
  );
});

test("never throws on arbitrary text", () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...'012,." %;\t\n\nab'),
        maxLength: 30,
      }),
      (text) => {
        expect(() => parsePastedCounts(text)).not.toThrow();
      },
    ),
  );
});
