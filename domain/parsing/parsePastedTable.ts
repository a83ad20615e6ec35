import { MAX_PASTE_LENGTH, MAX_VALUE_COUNT } from "@/domain/limits";

import { normalizeText } from "./numberTokens";
import type { NumberText } from "./parseNumberList";
import { findCellTables } from "./table/findCellTables";
import {
  findHeading,
  getSelectedCells,
  selectReadings,
  type PastedTable,
} from "./table/pastedTable";
import { countColumns, readTableNumbers } from "./table/readTableNumbers";
import { normalizeQuotedCells, type CellTable } from "./table/splitCells";

type PastedTableResult =
  /** `heading` and `rows` describe the default selection. */
  | {
      status: "ok";
      table: PastedTable;
      heading: string | null;
      rows: number[][];
    }
  /** The default selection has an empty or non-numeric cell. */
  | { status: "invalid"; table: PastedTable }
  | { status: "ambiguous"; tables: PastedTable[] }
  | { status: "noNumbers" }
  | { status: "tooLong" };

/** Lists the default selection of `table` as canonical tokens; other cells stay as pasted. */
export function listReadingTokens(table: PastedTable): string[] {
  return getSelectedCells(table, selectReadings(table))
    .flat()
    .map(({ text, token }) => token ?? text);
}

function isOversized(table: CellTable): boolean {
  const columnCount = countColumns(table);
  return (
    columnCount > MAX_VALUE_COUNT ||
    columnCount * table.dataRows.length > MAX_PASTE_LENGTH
  );
}

function keepDistinctTables(tables: PastedTable[]): PastedTable[] {
  const signatures = tables.map((table) => listReadingTokens(table).join("\t"));
  return tables.filter(
    (_, index) =>
      signatures[index] !== "" &&
      signatures.indexOf(signatures[index]) === index,
  );
}

/** Finds the readings in text copied from a spreadsheet or CSV file. docs/input.md gives the rules. */
export function parsePastedTable({
  text,
  decimalMark,
}: NumberText): PastedTableResult {
  if (text.length > MAX_PASTE_LENGTH) return { status: "tooLong" };
  const cellTables = findCellTables(
    normalizeQuotedCells(normalizeText(text)),
    decimalMark,
  );
  if (cellTables.some(isOversized)) return { status: "tooLong" };

  const tables = keepDistinctTables(
    cellTables.flatMap((cellTable) => readTableNumbers(cellTable, decimalMark)),
  );
  if (tables.length === 0) return { status: "noNumbers" };
  if (tables.length > 1) return { status: "ambiguous", tables };

  const [table] = tables;
  const selection = selectReadings(table);
  const rows = getSelectedCells(table, selection).map((cells) =>
    cells.map(({ token }) => Number(token ?? NaN)),
  );
  if (!rows.flat().every(Number.isFinite)) return { status: "invalid", table };
  return { status: "ok", table, heading: findHeading(table, selection), rows };
}
