import { countDataDecimals } from "./dataDecimals";
import { createMeasurementFormatter } from "./measurementFormatter";
import { createNumberFormatter } from "./numberFormatter";
import { formatNumberedItems } from "./phrases";

const formatter = createNumberFormatter(".", 2);

test.each([
  [1.325, "1.33"],
  [1.005, "1.01"],
  [-0.001, "0.00"],
  [null, "n/a"],
])("formatStatistic formats %p as %s", (value, expected) => {
  expect(formatter.formatStatistic(value)).toBe(expected);
});

test.each([
  [0.54719, "p = 0.547"],
  [0.0009, "p < 0.001"],
  [0, "p < 0.001"],
])("formatPValue formats %p as %s", (value, expected) => {
  expect(formatter.formatPValue(value)).toBe(expected);
});

test("formatCount groups with a no-break space in a comma locale", () => {
  expect(createNumberFormatter(",", 2).formatCount(12345.678, 2)).toBe(
    "12\u00A0345,68",
  );
});

test("formatValue keeps the decimals of the data", () => {
  expect(
    createMeasurementFormatter(formatter, [2.0018, 2.5027], "").formatValue(
      2.001856,
    ),
  ).toBe("2.0019");
});

test("formatSpread keeps two significant digits", () => {
  expect(
    createMeasurementFormatter(formatter, [5, 5.01], "").formatSpread(0.00429),
  ).toBe("0.0043");
});

test("countDataDecimals caps unrounded values at six digits of their range", () => {
  expect(countDataDecimals([10 / 3, 20 / 3])).toBe(5);
});

test("formatNumberedItems collapses consecutive numbers", () => {
  expect(formatNumberedItems("point", [3, 8, 9, 10, 14])).toBe(
    "points 3, 8–10 and 14",
  );
});

test("formatNumberedItems counts the numbers beyond maxGroupCount", () => {
  expect(formatNumberedItems("value", [1, 3, 5, 7], 2)).toBe(
    "values 1, 3 and 2 more",
  );
});

test("formatValue resolves a spread smaller than the last recorded digit", () => {
  expect(
    createMeasurementFormatter(
      formatter,
      [10.01, 10.01, 10.02],
      "",
    ).formatValue(10.0189),
  ).toBe("10.0189");
});
