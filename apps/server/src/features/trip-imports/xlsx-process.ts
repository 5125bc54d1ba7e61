// A child process's entry point. It reads a workbook from stdin, and its argument is an index among the visible sheets.
// It writes a `SheetResult` or a `FileProblem` to stdout as JSON.
import { buffer } from 'node:stream/consumers';
import max from 'es-toolkit/compat/max';
import { readXlsx, type Sheet, type SheetFilterInfo } from 'hucre';
import { isEmptyRow, type SheetRow } from './cell.ts';
import type { FileProblem } from './file-errors.ts';
import { packWorkbook, unpackWithinLimit } from './xlsx-archive.ts';
import { readCell } from './xlsx-cell.ts';

/** hucre does not report this attribute of the workbook. */
const CALCULATED_ON_LOAD_PATTERN = / fullCalcOnLoad="(1|true)"/;

export interface SheetResult {
  rows: SheetRow[];
  hasNextSheet: boolean;
}

function readRows({ rows, cells }: Sheet, isCalculatedOnLoad: boolean): SheetRow[] {
  return rows.flatMap((values, rowIndex) => {
    const row = {
      rowNumber: rowIndex + 1,
      cells: values.map((value, index) => readCell(value, cells?.get(`${rowIndex},${index}`), isCalculatedOnLoad)),
    };
    return isEmptyRow(row) ? [] : row;
  });
}

/** Formatted cells extend a sheet even when they are empty. */
function trimEmptyColumns(rows: SheetRow[]): SheetRow[] {
  const lastIndex = max(rows.map(({ cells }) => cells.findLastIndex((cell) => cell !== ''))) ?? 0;
  return rows.map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.slice(0, lastIndex + 1) }));
}

async function readVisibleSheet(content: Buffer, sheetIndex: number): Promise<SheetResult | FileProblem> {
  const files = unpackWithinLimit(content);
  if (!files) return 'too_large_unpacked';

  const visibleSheetNames: string[] = [];
  function selectSheet({ name, hidden, veryHidden }: SheetFilterInfo): boolean {
    if (!hidden && !veryHidden) visibleSheetNames.push(name);
    return name === visibleSheetNames[sheetIndex];
  }

  // The process's heap limit bounds the cell count.
  const options = { sheets: selectSheet, readStyles: true, maxTotalCells: Infinity };
  const { sheets } = await readXlsx(packWorkbook(files), options);
  const isCalculatedOnLoad = CALCULATED_ON_LOAD_PATTERN.test(files['xl/workbook.xml'] ?? '');
  return {
    rows: trimEmptyColumns(sheets.flatMap((sheet) => readRows(sheet, isCalculatedOnLoad))),
    hasNextSheet: sheetIndex + 1 < visibleSheetNames.length,
  };
}

const result = await readVisibleSheet(await buffer(process.stdin), Number(process.argv[2]));
process.stdout.write(JSON.stringify(result));
