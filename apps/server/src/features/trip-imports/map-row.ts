import type { ImportField } from '@fleet/contract/trip-imports';
import { isErrorCell, type Cell, type SheetRow } from './cell.ts';
import type { ColumnFields } from './column-mapping.ts';

/** The non-empty cells of a row. */
export type CellByField = Partial<Record<ImportField, Cell>>;

export interface MappedRow {
  rowNumber: number;
  cells: CellByField;
  /** The cells of the columns without a field. */
  unmappedCells: Cell[];
  /** The row has a value beyond the last column. */
  hasExtraCells: boolean;
}

/** A formula error replaces the other cell, so that the row reports it. */
function joinCells(first: Cell | undefined, second: Cell): Cell {
  if (first === undefined) return second;
  return [first, second].find(isErrorCell) ?? `${first}, ${second}`;
}

/** Joins the cells of columns that share a field. */
function groupCellsByField(cells: Cell[], fields: ColumnFields): CellByField {
  const cellByField: CellByField = {};
  for (const [index, field] of fields.entries()) {
    const cell = cells[index] ?? '';
    if (field && cell !== '') cellByField[field] = joinCells(cellByField[field], cell);
  }
  return cellByField;
}

export function mapRow({ rowNumber, cells }: SheetRow, fields: ColumnFields): MappedRow {
  return {
    rowNumber,
    cells: groupCellsByField(cells, fields),
    unmappedCells: cells.filter((_, index) => !fields[index]),
    hasExtraCells: cells.slice(fields.length).some((cell) => cell !== ''),
  };
}
