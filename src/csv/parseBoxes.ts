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
  type ImportFields,
  type ImportRow,
} from '../database/import/importRow';
import { runInBatches, type ProgressListener } from '../utils/runInBatches';
import { decodeText } from './decodeText';
import { CsvFileError } from './errors';
import { unescapeFormula } from './formulaEscape';
import { findKnownColumns, mapColumns, type ColumnIndexes } from './header';
import { mergeItemRows } from './mergeItemRows';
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
  /** The count of rows that were merged into an earlier row of the same box. */
  mergedRowCount: number;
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

/** An unquoted delimiter shifts the cells, so that none can be assigned to its column. */
function hasExtraCells({ cells }: TableRow, header: TableRow): boolean {
  return cells.slice(header.cells.length).some((cell) => cell !== '');
}

function readRow({ rowNumber, cells }: TableRow, columnIndexes: ColumnIndexes): ImportRow {
  const entries = IMPORT_FIELDS.map((field) => {
    const index = columnIndexes[field];
    return [field, index === undefined ? '' : unescapeFormula(cells[index] ?? '')];
  });
  return { rowNumber, ...(Object.fromEntries(entries) as ImportFields) };
}

function validateRow(row: ImportRow): ImportRow | InvalidRow {
  const { rowNumber } = row;
  const { data, error } = importFieldsSchema.safeParse(row);
  if (!error) return { rowNumber, ...data };

  const problems = error.issues.map(({ path }): RowProblem => {
    const field = path[0] as ImportField;
    if (row[field] === '') return { code: 'missingName' };
    return { code: 'tooLong', field, maxLength: MAX_LENGTHS[field] };
  });
  return { rowNumber, problems };
}

/** Returns one row for each box. */
function listBoxRows(rows: ImportRow[], header: TableRow): ImportRow[] {
  const columns = findKnownColumns(header.cells);
  const isExport = header.cells.includes('labelMethod');
  const hasDescription = columns.some((column) => column.field === 'description');
  // An ignored column such as "Box number" may distinguish boxes of one name.
  const hasSecondName = columns.filter((column) => column.field === 'name').length > 1;
  if (isExport || !hasDescription || hasSecondName) return rows;

  const hasItemColumn = columns.some((column) => column.isItem);
  return mergeItemRows(rows, hasItemColumn);
}

/** Reads the boxes of a CSV file. Rejects with `CsvFileError` when the whole file is unusable. */
export async function parseBoxes(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ParsedBoxes> {
  const table = parseTable(decodeText(bytes));
  const { header, hasTitle } = table;
  const columnIndexes = mapColumns(header.cells);
  if (columnIndexes.name === undefined) throw new CsvFileError({ code: 'noNameColumn' });

  const fileRows: ImportRow[] = [];
  const invalidRows: InvalidRow[] = [];
  for (const tableRow of table.rows) {
    if (isRepeatedHeader(tableRow, header)) continue;
    if (hasExtraCells(tableRow, header)) {
      invalidRows.push({ rowNumber: tableRow.rowNumber, problems: [{ code: 'extraCells' }] });
    } else {
      fileRows.push(readRow(tableRow, columnIndexes));
    }
  }

  const boxRows = listBoxRows(fileRows, header);
  const rows: ImportRow[] = [];
  function validateBatch(batch: ImportRow[]) {
    for (const row of batch.map(validateRow)) {
      if ('problems' in row) invalidRows.push(row);
      else rows.push(row);
    }
  }
  await runInBatches(boxRows, validateBatch, onProgress);

  return {
    rows,
    invalidRows: invalidRows.sort((left, right) => left.rowNumber - right.rowNumber),
    mergedRowCount: fileRows.length - boxRows.length,
    ignoredColumns: listIgnoredColumns(table, columnIndexes),
    headerRowNumber: header.rowNumber,
    hasTitle,
  };
}
