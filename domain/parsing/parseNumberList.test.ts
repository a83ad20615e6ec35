import * as fc from "fast-check";

import { formatDraftList } from "@/domain/formatting/draftText";

import { isMagnitudeSupported } from "./fieldResult";
import { formatTokenLines, rewriteAsRows } from "./listRewriting";
import { parseListField } from "./parseListField";
import { parseNumberList } from "./parseNumberList";

const decimalMarks = fc.constantFrom(".", ",");
const readings = fc.oneof(
  fc.integer({ min: -999, max: 999 }),
  fc.integer({ min: -9_999_999, max: 9_999_999 }).map((value) => value / 1000),
  fc.double().filter((value) => isMagnitudeSupported(value) && value !== 0),
);
const numericTexts = fc.string({
  unit: fc.constantFrom(..."0123456789012345,,..  -e;\t\n\u00A0x"),
  maxLength: 30,
});

test("parses formatted values back exactly under both decimal marks", () => {
  fc.assert(
    fc.property(
      fc.array(readings, { minLength: 1 }),
      decimalMarks,
      (values, decimalMark) => {
        expect(
          parseNumberList({
            text: formatDraftList(values, decimalMark),
            decimalMark,
          }),
        ).toMatchObject({ status: "ok", values });
      },
    ),
  );
});

test("never throws on arbitrary text", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), numericTexts),
      decimalMarks,
      (text, decimalMark) => {
        expect(() => parseNumberList({ text, decimalMark })).not.toThrow();
      },
    ),
  );
});

test("rewriting as rows preserves the status and values", () => {
  fc.assert(
    fc.property(numericTexts, decimalMarks, (text, decimalMark) => {
      const { status, values } = parseNumberList({ text, decimalMark });
      const rewritten = parseNumberList({
        text: rewriteAsRows(text, decimalMark),
        decimalMark,
      });

      expect({ status: rewritten.status, values: rewritten.values }).toEqual({
        status,
        values,
      });
    }),
    { numRuns: 2000 },
  );
});

test.each([".", ","])(
  "each candidate of ambiguous text rewrites to its own values with mark %s",
  (decimalMark) => {
    const { candidates } = parseNumberList({
      text: "1 234,567\n1 236,125",
      decimalMark,
    });

    const rewrittenValues = candidates.map(
      ({ tokens }) =>
        parseNumberList({
          text: formatTokenLines(tokens, decimalMark),
          decimalMark,
        }).values,
    );

    expect(rewrittenValues).toEqual(candidates.map(({ values }) => values));
  },
);

test("locates an invalid token that is also a substring of an earlier number", () => {
  const { invalidTokens } = parseNumberList({
    text: "-1\n-2\n-",
    decimalMark: ".",
  });

  expect(invalidTokens).toEqual([{ token: "-", lineNumber: 3 }]);
});

test("rewriting as rows does not split decimal commas beside an invalid token", () => {
  expect(rewriteAsRows("9,98; n/a; 10,03", ".")).toBe("9,98; n/a; 10,03");
});

test("space-grouped cells on one line are ambiguous", () => {
  expect(
    parseNumberList({ text: "1 234,5; 1 240,1", decimalMark: "," }).status,
  ).toBe("ambiguous");
});

test("reads -0 as 0", () => {
  expect(parseNumberList({ text: "-0.0", decimalMark: "." }).values).toEqual([
    0,
  ]);
});

test.each([
  ["1,001 values", "1 ".repeat(1001), "There are 1001 values"],
  ["10 MB of text", "1 ".repeat(5_000_000), "100,000 characters at most"],
  ["a magnitude above 1e12", "1 2e12", "“2e12” is too large"],
  ["a magnitude below 1e-30", "1 1e-200", "“1e-200” is too close to zero"],
])("refuses %s", (_name, text, expectedMessage) => {
  expect(parseListField(text, ".").message).toContain(expectedMessage);
});
