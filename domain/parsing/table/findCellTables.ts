import type { DecimalMark } from "@/domain/formatting/decimalMark";

import {
  joinNoBreakGroups,
  joinSpaceGroups,
  readDecimalCommaToken,
} from "../numberTokens";
import {
  findDelimiter,
  isNumericCell,
  separateHeadings,
  splitCells,
  type CellTable,
} from "./splitCells";

const LIST_SEPARATOR = /\s*,(?!\d)\s*|\s+/;

/** Returns the tables in which whitespace, and commas that no digit follows, separate cells. */
function splitOnSpaces(headingRows: string[][], lines: string[]): CellTable[] {
  const spacedLines = lines.map(joinNoBreakGroups);
  return [spacedLines, spacedLines.map(joinSpaceGroups)].map((variant) => ({
    headingRows,
    dataRows: variant.map((line) =>
      line.replace(/\s+/g, " ").split(LIST_SEPARATOR),
    ),
  }));
}

/** Returns the plausible ways to split `text` into cells. docs/input.md gives the rules. */
export function findCellTables(
  text: string,
  decimalMark: DecimalMark,
): CellTable[] {
  const delimiter = findDelimiter(text, ["\t", ";"]);
  if (delimiter !== null)
    return [separateHeadings(splitCells(text, delimiter))];

  const commaTable = separateHeadings(splitCells(text, ","));
  const lines = text
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => /[^\s,"]/.test(line));
  const lineTable = separateHeadings(
    lines.map((line) => [line.replace(/^"(.*)"$/, "$1")]),
  );
  const dataText = lines.slice(commaTable.headingRows.length).join("\n");
  const lineData = lineTable.dataRows.flat();
  if (dataText.includes('"') || lineData.length === 0) return [commaTable];

  const spaceTables = splitOnSpaces(lineTable.headingRows, lineData);
  if (!lineData.some((line) => line.includes(","))) return spaceTables;

  const commaTokens = dataText
    .split(/\s|,(?!\d)/)
    .filter((token) => token.includes(","));
  const canCommasBeMarks =
    commaTokens.length > 0 &&
    commaTokens.every(
      (token) => !token.startsWith(",") && isNumericCell(token),
    );
  if (!canCommasBeMarks) return [commaTable];

  const headerLine = lines[commaTable.headingRows.length - 1] ?? "";
  const hasMatchingHeader = commaTable.dataRows.every(
    (cells) => cells.length === commaTable.headingRows.at(-1)?.length,
  );
  const isDeviceFormat =
    decimalMark === "," &&
    commaTokens.every((token) => readDecimalCommaToken(token) !== null);
  // "x1,x2" suggests CSV; "Diameter, mm" and "±0,05" do not.
  const hasCsvHeader = hasMatchingHeader && /,[^\s\d]/.test(headerLine);
  if (hasCsvHeader && !isDeviceFormat) return [commaTable];
  if (isDeviceFormat && !hasCsvHeader) return spaceTables;
  return [...spaceTables, commaTable];
}
