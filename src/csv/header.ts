import { IMPORT_FIELDS, type ImportField } from '../database/import/importRow';
import { foldText } from '../database/search/foldText';
import { CsvFileError } from './errors';
import { COMMON_VALUES, HEADING_SYNONYMS, ITEM_HEADINGS } from './headingSynonyms';

export type ColumnIndexes = Partial<Record<ImportField, number>>;

function normalizeHeading(heading: string): string {
  return foldText(heading).replace(/[^\p{L}\p{N}]/gu, '');
}

const SYNONYM_BY_HEADING = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    HEADING_SYNONYMS[field].flatMap((headings, rank) =>
      headings.map((heading) => {
        const isCommonValue = COMMON_VALUES.includes(heading);
        const isItem = ITEM_HEADINGS.includes(heading);
        return [normalizeHeading(heading), { field, rank, isCommonValue, isItem }] as const;
      }),
    ),
  ),
);

export function findKnownColumns(headings: string[]) {
  return headings.flatMap((heading, index) => {
    const synonym = SYNONYM_BY_HEADING.get(normalizeHeading(heading));
    return synonym ? [{ ...synonym, heading, index }] : [];
  });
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
