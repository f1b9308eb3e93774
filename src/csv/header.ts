import { IMPORT_FIELDS, type ImportField } from '../database/import/importRow';
import { foldText } from '../database/search/foldText';
import { CsvFileError } from './errors';
import { HEADING_SYNONYMS } from './headingSynonyms';

export type ColumnIndexes = Partial<Record<ImportField, number>>;

function normalizeHeading(heading: string): string {
  return foldText(heading).replace(/[^\p{L}\p{N}]/gu, '');
}

const SYNONYM_BY_HEADING = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    HEADING_SYNONYMS[field].flatMap((headings, rank) =>
      headings.map((heading) => [normalizeHeading(heading), { field, rank }] as const),
    ),
  ),
);

function findKnownColumns(headings: string[]) {
  return headings.flatMap((heading, index) => {
    const synonym = SYNONYM_BY_HEADING.get(normalizeHeading(heading));
    return synonym ? [{ ...synonym, heading, index }] : [];
  });
}

/** Returns the count of distinct fields that `cells` name, or 0 without a name column. */
export function scoreHeader(cells: string[]): number {
  const fields = new Set(findKnownColumns(cells).map((column) => column.field));
  return fields.has('name') ? fields.size : 0;
}

/** Gives each field its column of the highest priority. Throws `CsvFileError` for a tie. */
export function mapColumns(headings: string[]): ColumnIndexes {
  const columns = findKnownColumns(headings).sort(
    (left, right) => left.rank - right.rank || left.index - right.index,
  );
  const columnIndexes: ColumnIndexes = {};
  for (const field of IMPORT_FIELDS) {
    const [first, second] = columns.filter((column) => column.field === field);
    if (!first) continue;
    if (second?.rank === first.rank) {
      throw new CsvFileError({
        code: 'ambiguousHeader',
        firstHeading: first.heading,
        secondHeading: second.heading,
      });
    }
    columnIndexes[field] = first.index;
  }
  return columnIndexes;
}
