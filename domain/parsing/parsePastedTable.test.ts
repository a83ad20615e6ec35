import * as fc from "fast-check";

import { parseNumberList } from "./parseNumberList";
import { listReadingTokens, parsePastedTable } from "./parsePastedTable";
import { formatCellsAsList } from "./table/formatCells";
import { getSelectedCells, selectReadings } from "./table/pastedTable";

const READINGS = [
  [1234.5, 998.25],
  [1236.75, -1001.5],
];

function parseTable(text, decimalMark = ".") {
  return parsePastedTable({ text, decimalMark });
}

function buildSheet(locale) {
  const { format } = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
  });
  const date = new Intl.DateTimeFormat(locale).format(new Date(2027, 0, 4));
  return [
    ["Bore study", "", "", ""],
    ["No", "Date", "x1", "x2"],
    ...READINGS.map((row, index) => [
      String(index + 1),
      date,
      ...row.map(format),
    ]),
  ];
}

const SERIALIZERS = {
  "tabs and CRLF": (rows) =>
    rows.map((row) => `${row.join("\t")}\r\n`).join(""),
  "tabs and LF": (rows) => rows.map((row) => row.join("\t")).join("\n"),
  "tabs and CR": (rows) => rows.map((row) => row.join("\t")).join("\r"),
  semicolons: (rows) => rows.map((row) => row.join(";")).join("\n"),
  "quoted CSV with blank lines": (rows) =>
    rows
      .map((row) =>
        row.map((cell) => (cell.includes(",") ? `"${cell}"` : cell)).join(","),
      )
      .join("\n\n"),
};

describe.each(Object.entries(SERIALIZERS))(
  "a sheet with %s",
  (_name, serializeRows) => {
    test.each(
      ["en-US", "de-DE", "fr-FR"].flatMap((locale) => [
        [locale, "."],
        [locale, ","],
      ]),
    )("parses %s numbers on a device with mark %s", (locale, decimalMark) => {
      expect(
        parseTable(serializeRows(buildSheet(locale)), decimalMark),
      ).toMatchObject({ status: "ok", heading: "Bore study", rows: READINGS });
    });
  },
);

test.each([
  [
    "an integer CSV with a header",
    "x1,x2\n10,11\n12,13",
    ".",
    [
      [10, 11],
      [12, 13],
    ],
  ],
  [
    "a CSV with timestamps",
    "Time,Bore\n2027-01-04 08:15,9.8\n2027-01-04 08:30,10.1",
    ".",
    [[9.8], [10.1]],
  ],
  [
    "a comma in a column's header",
    "Diameter, mm\n9,8\n10,1",
    ",",
    [[9.8], [10.1]],
  ],
  [
    "a title that ends in a year",
    "Bore study, 2027\n9.8\n10.1",
    ".",
    [[9.8], [10.1]],
  ],
  [
    "a semicolon in the title of a CSV",
    "Bore; line 2\nx1,x2\n9.8,10.1",
    ".",
    [[9.8, 10.1]],
  ],
  [
    "a decimal comma in the title",
    "Ø 25 ±0,05 mm\n25,01\n24,99",
    ",",
    [[25.01], [24.99]],
  ],
  [
    "a wrapped header cell",
    '"Durchmesser\n(mm)"\n9,98\n10,01',
    ",",
    [[9.98], [10.01]],
  ],
  ["spaces before quoted cells", '"9.98", "10.01"', ".", [[9.98, 10.01]]],
  [
    "abbreviated summary rows",
    "No.\tValue\n1\t9.8\n2\t10.1\nAvg\t9.95\nStd. Dev.\t0.2\nCpk\t1.4",
    ".",
    [[9.8], [10.1]],
  ],
  [
    "metadata above the header",
    "Lot:\t4471\nUSL\t10.5\nNo\tx1\tx2\n1\t9.8\t10.1",
    ".",
    [[9.8, 10.1]],
  ],
  [
    "a comment above a CSV",
    "# Exported: 2027-01-04\nx1,x2\n9.8,10.1",
    ".",
    [[9.8, 10.1]],
  ],
  [
    "a semicolon in a CSV's text cell",
    "Note,Bore\nnew tool; warm,9.8\nok,10.1",
    ".",
    [[9.8], [10.1]],
  ],
  ["serial dates", "Date\tBore\n46391\t9.8\n46392\t10.1", ".", [[9.8], [10.1]]],
  [
    "space-aligned columns",
    "No  Bore\n1    9.8\n2   10.1",
    ".",
    [[9.8], [10.1]],
  ],
  ["a short last row", "9.8\t10.1\n9.9\t", ".", [[9.8, 10.1], [9.9]]],
  ["a summary column", "x1\tx2\tRange\n9.8\t10.1\t0.3", ".", [[9.8, 10.1]]],
  [
    "readings headed Sample",
    "Date\tSample\n4 Jan\t9.8\n5 Jan\t10.1",
    ".",
    [[9.8], [10.1]],
  ],
])("parses %s", (_name, text, decimalMark, expectedRows) => {
  expect(parseTable(text, decimalMark)).toMatchObject({
    status: "ok",
    rows: expectedRows,
  });
});

test.each([
  [
    "three digits after a comma",
    "74,030\t74,002\n74,019\t73,992",
    ".",
    ["74.030", "74030"],
  ],
  [
    "three digits after a point in a comma locale",
    "1.234\n987",
    ",",
    ["1.234", "1234"],
  ],
  [
    "a two-cell header in a comma locale",
    "Bore,mm\n9,8\n10,1",
    ",",
    ["9.8", "9"],
  ],
  ["decimal commas in a point locale", "9,8\n10,1", ".", ["9.8", "9"]],
  [
    "ordinary spaces between digit groups",
    "5 234,5\n5 236,1",
    ",",
    ["5", "5234.5"],
  ],
])(
  "offers each interpretation of %s",
  (_name, text, decimalMark, expectedFirstTokens) => {
    const { tables } = parseTable(text, decimalMark);

    expect(tables.map((table) => listReadingTokens(table)[0])).toEqual(
      expectedFirstTokens,
    );
  },
);

test.each([
  ["a mistyped first value", "O.98\n1.02\n1.01", "O.98"],
  ["a leading missing-value marker", "N/A\n1.02\n1.01", "N/A"],
  ["an empty cell before the last value", "9.8\t\n9.9\t10.2", "[empty]"],
  ["two numbers in one cell", "9.8\t10.1 10.3\n9.9\t10.2", "[10.1"],
  ["a summary name in a single column", "9.8\n10.2\nMean\n10", "Mean"],
])(
  "passes %s to the list as an invalid token",
  (_name, text, expectedToken) => {
    const { table } = parseTable(text);
    const listText = formatCellsAsList(
      getSelectedCells(table, selectReadings(table)),
      ".",
    );

    expect(
      parseNumberList({ text: listText, decimalMark: "." }).invalidTokens[0]
        .token,
    ).toBe(expectedToken);
  },
);

test("refuses 10 MB of text", () => {
  expect(parseTable("9.8\t10.1\n".repeat(1_200_000))).toEqual({
    status: "tooLong",
  });
});

test("never throws on arbitrary text", () => {
  const tableTexts = fc.string({
    unit: fc.constantFrom(...'0123456789,."  -;\t\n\n\rab'),
    maxLength: 40,
  });
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), tableTexts),
      fc.constantFrom(".", ","),
      (text, decimalMark) => {
        expect(() => parseTable(text, decimalMark)).not.toThrow();
      },
    ),
    { numRuns: 2000 },
  );
});
