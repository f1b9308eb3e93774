import { findKnownColumns } from './header';

/** In ascending likelihood of being the header. */
const SCORES = {
  none: 0,
  keyValueTitle: 1,
  singleCommonValue: 2,
  commonValues: 3,
  headings: 4,
};

const removeEmptyCells = (cells: string[]) => cells.filter((cell) => cell !== '');

/** Matches a title row such as `Name:,Sam`. */
function isKeyValueTitle(cells: string[]): boolean {
  return (
    cells.length % 2 === 0 && cells.every((cell, index) => cell.endsWith(':') === (index % 2 === 0))
  );
}

/** Rates `rowCells` as the header, given the cells of `rowsAbove`. Returns 0 if it cannot be. */
export function scoreHeader(rowCells: string[], rowsAbove: string[][]): number {
  const cells = removeEmptyCells(rowCells);
  const columns = findKnownColumns(cells);
  const fieldCount = new Set(columns.map((column) => column.field)).size;
  const nameColumn = columns.find((column) => column.field === 'name');

  if (isKeyValueTitle(cells)) return nameColumn ? SCORES.keyValueTitle : SCORES.none;

  if (columns.some((column) => !column.isCommonValue)) {
    if (nameColumn) return SCORES.headings + fieldCount;
    // A header without a name column must outrank its own data rows.
    return fieldCount > 1 ? SCORES.headings : SCORES.none;
  }

  if (!nameColumn) return SCORES.none;
  const isDataRow =
    nameColumn.index > 0 && rowsAbove.some((row) => removeEmptyCells(row).length >= cells.length);
  if (isDataRow) return SCORES.none;
  return cells.length > 1 ? SCORES.commonValues : SCORES.singleCommonValue;
}
