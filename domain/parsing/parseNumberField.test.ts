import { parseCountField, parseNumberField } from "./parseNumberField";

test.each([
  ["9.8", ".", 9.8],
  ["9,8", ".", 9.8],
  ["9.8", ",", 9.8],
  ["74,030", ",", 74.03],
  ["0,435", ".", 0.435],
  ["1,234.5", ".", 1234.5],
  ["1.234,5", ",", 1234.5],
  ["1 234,5", ",", 1234.5],
  [" −0.5 ", ".", -0.5],
  ["0", ".", 0],
])("parses the number %j with mark %s as %d", (text, decimalMark, expected) => {
  expect(parseNumberField(text, decimalMark)).toEqual({
    status: "ok",
    value: expected,
  });
});

test("offers both interpretations of 74,030 in a point locale", () => {
  expect(parseNumberField("74,030", ".").message).toContain(
    "Type 74.030 or 74030",
  );
});

test.each(["abc", "1 2", "1e999", "0x10", "-"])(
  "rejects the number %j",
  (text) => {
    expect(parseNumberField(text, ".").status).toBe("invalid");
  },
);

test.each(["1200", "1,200", "1.200", "1 200"])(
  "parses the count %j as 1200",
  (text) => {
    expect(parseCountField(text, ".").value).toBe(1200);
  },
);

test.each(["1.5", "-1", "ten"])("rejects the count %j", (text) => {
  expect(parseCountField(text, ".").status).toBe("invalid");
});
