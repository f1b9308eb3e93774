import {
  DESTINATION_FIELDS,
  normalizeForComparison,
  type ImportField,
  type ImportFields,
  type ImportRow,
} from './importRow';

const CONTENT_FIELDS = ['name', 'description', 'notes'] as const;

export interface RowMatches {
  newRows: ImportRow[];
  existingRows: ImportRow[];
  /** The count of new rows that share their name with a stored box. */
  duplicateNameCount: number;
}

function buildKey(values: ImportFields, fields: ImportField[]): string {
  return normalizeForComparison(fields.map((field) => values[field]).join('\0'));
}

function countByKey(storedBoxes: ImportFields[], fields: ImportField[]): Map<string, number> {
  const countsByKey = new Map<string, number>();
  for (const box of storedBoxes) {
    const key = buildKey(box, fields);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return countsByKey;
}

/**
 * A row exists when a stored box has its name, description and notes, and each destination field
 * that the row fills in. The result is therefore independent of the default destination.
 * Identical rows are counted: three of them against two stored boxes give one new row.
 */
export function matchRows(rows: ImportRow[], storedBoxes: ImportFields[]): RowMatches {
  const countsByFieldList: Record<string, Map<string, number>> = {};
  const newRows: ImportRow[] = [];
  const existingRows: ImportRow[] = [];

  for (const row of rows) {
    const fields = [...CONTENT_FIELDS, ...DESTINATION_FIELDS.filter((field) => row[field] !== '')];
    const unmatchedCounts = (countsByFieldList[fields.join()] ??= countByKey(storedBoxes, fields));
    const key = buildKey(row, fields);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount === 0) {
      newRows.push(row);
    } else {
      existingRows.push(row);
      unmatchedCounts.set(key, unmatchedCount - 1);
    }
  }

  const storedNames = countByKey(storedBoxes, ['name']);
  const duplicateNameRows = newRows.filter((row) => storedNames.has(buildKey(row, ['name'])));
  return { newRows, existingRows, duplicateNameCount: duplicateNameRows.length };
}
