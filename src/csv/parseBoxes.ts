import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SHELF_LENGTH,
} from '../config/limits';
import {
  IMPORT_FIELDS,
  importFieldsSchema,
  type ImportField,
  type ImportRow,
} from '../database/import/importRow';
import { runInBatches, type ProgressListener } from '../utils/runInBatches';
import { decodeText } from './decodeText';
import { unescapeFormula } from './formulaEscape';
import { mapColumns, type ColumnIndexes } from './header';
import type { TableRow } from './parseRows';
import { parseTable, type Table } from './parseTable';

const MAX_LENGTHS: Record<ImportField, number> = {
  space: MAX_NAME_LENGTH,
  location: MAX_NAME_LENGTH,
  shelf: MAX_SHELF_LENGTH,
  name: MAX_NAME_LENGTH,
  description: MAX_DESCRIPTION_LENGTH,
  notes: MAX_NOTES_LENGTH,
};

export type RowProblem =
  | { code: 'missingName' | 'extraCells' }
  | { code: 'tooLong'; field: ImportField; maxLength: number };

export interface InvalidRow {
  rowNumber: number;
  problems: RowProblem[];
}

export interface IgnoredColumn {
  /** As a spreadsheet shows it: A to Z, then AA. */
  letter: string;
  heading: string;
}

export interface ParsedBoxes {
  rows: ImportRow[];
  invalidRows: InvalidRow[];
  ignoredColumns: IgnoredColumn[];
  headerRowNumber: number;
  /** Whether text above the header was skipped. */
  hasTitle: boolean;
}

function getColumnLetter(index: number): string {
  const prefix = index >= 26 ? getColumnLetter(Math.floor(index / 26) - 1) : '';
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}

/** Returns the unmapped columns that have a heading or a value. */
function listIgnoredColumns({ header, rows }: Table, columnIndexes: ColumnIndexes) {
  const unmappedIndexes = new Set<number>();
  for (const { cells } of [header, ...rows]) {
    cells.forEach((cell, index) => cell !== '' && unmappedIndexes.add(index));
  }
  for (const index of Object.values(columnIndexes)) unmappedIndexes.delete(index);
  return header.cells.flatMap((heading, index) =>
    unmappedIndexes.has(index) ? [{ letter: getColumnLetter(index), heading }] : [],
  );
}

/** Concatenated files repeat their header. In a single column, such a row may be a box name. */
function isRepeatedHeader({ cells }: TableRow, header: TableRow): boolean {
  return header.cells.length > 1 && header.cells.every((cell, index) => cell === cells[index]);
}

function validateRow(
  { rowNumber, cells }: TableRow,
  header: TableRow,
  columnIndexes: ColumnIndexes,
): ImportRow | InvalidRow {
  // An unquoted delimiter has shifted the cells, so none can be assigned to its column.
  if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
    return { rowNumber, problems: [{ code: 'extraCells' }] };
  }

  function readCell(field: ImportField) {
    const index = columnIndexes[field];
    return index === undefined ? '' : unescapeFormula(cells[index] ?? '');
  }
  const { data, error } = importFieldsSchema.safeParse(
    Object.fromEntries(IMPORT_FIELDS.map((field) => [field, readCell(field)])),
  );
  if (!error) return { rowNumber, ...data };

  const problems = error.issues.map(({ path }): RowProblem => {
    const field = path[0] as ImportField;
    if (readCell(field) === '') return { code: 'missingName' };
    return { code: 'tooLong', field, maxLength: MAX_LENGTHS[field] };
  });
  return { rowNumber, problems };
}

/** Reads the boxes of a CSV file. Rejects with `CsvFileError` when the whole file is unusable. */
export async function parseBoxes(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ParsedBoxes> {
  const table = parseTable(decodeText(bytes));
  const { header, hasTitle } = table;
  const columnIndexes = mapColumns(header.cells);
  const rows: ImportRow[] = [];
  const invalidRows: InvalidRow[] = [];

  function validateBatch(batch: TableRow[]) {
    for (const tableRow of batch) {
      if (isRepeatedHeader(tableRow, header)) continue;
      const row = validateRow(tableRow, header, columnIndexes);
      if ('problems' in row) invalidRows.push(row);
      else rows.push(row);
    }
  }
  await runInBatches(table.rows, validateBatch, onProgress);

  const ignoredColumns = listIgnoredColumns(table, columnIndexes);
  return { rows, invalidRows, ignoredColumns, headerRowNumber: header.rowNumber, hasTitle };
}
