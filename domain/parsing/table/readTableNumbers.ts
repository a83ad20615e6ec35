import { listIndices } from "@/domain/arrays";
import type { DecimalMark } from "@/domain/formatting/decimalMark";

import { findListCandidates } from "../listCandidates";
import {
  isPointGroupedInteger,
  readDecimalCommaToken,
  readPlainToken,
  type TokenReader,
} from "../numberTokens";
import type { PastedTable } from "./pastedTable";
import { isNumericCell, removeGroupSpaces, type CellTable } from "./splitCells";

function findTokenReaders(
  tokens: string[],
  decimalMark: DecimalMark,
): TokenReader[] {
  const markedTokens = tokens.filter((token) => /[.,]/.test(token));
  // A spreadsheet in a comma locale writes the integer 1234 as "1.234".
  if (decimalMark === "," && markedTokens.every(isPointGroupedInteger))
    return [readPlainToken, readDecimalCommaToken];
  return findListCandidates(`${tokens.join("\t")}\t`, decimalMark).map(
    ({ readToken }) => readToken,
  );
}

export function countColumns({ dataRows }: CellTable): number {
  return dataRows.reduce(
    (count, cells) =>
      Math.max(count, cells.findLastIndex((cell) => cell !== "") + 1),
    0,
  );
}

/** Returns one table for each number format that fits the cells. */
export function readTableNumbers(
  cellTable: CellTable,
  decimalMark: DecimalMark,
): PastedTable[] {
  const { headingRows, dataRows } = cellTable;
  const columnCount = countColumns(cellTable);
  const lastHeading = headingRows.at(-1) ?? [];
  const isTitle =
    columnCount > 1 && lastHeading.slice(1).every((cell) => cell === "");
  const headers = listIndices(columnCount).map((index) =>
    isTitle ? "" : (lastHeading[index] ?? ""),
  );
  const tokens = dataRows.flat().filter(isNumericCell).map(removeGroupSpaces);
  return findTokenReaders(tokens, decimalMark).map((readToken) => ({
    headingRows,
    headers,
    rows: dataRows.map((cells) =>
      cells.map((text) => ({
        text,
        token: readToken(removeGroupSpaces(text)),
      })),
    ),
  }));
}
