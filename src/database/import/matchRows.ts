import { groupByKey } from '../../utils/groupByKey';
import { findMaximumMatching } from './findMaximumMatching';
import {
  buildComparisonKey,
  IMPORT_FIELDS,
  type ImportField,
  type ImportFields,
  type ImportRow,
} from './importRow';

const CONTENT_FIELDS = ['name', 'description', 'notes'] as const;

export interface RowMatches {
  newRows: ImportRow[];
  existingRows: ImportRow[];
  /** The count of new rows that share their name with a stored box or an earlier new row. */
  duplicateNameCount: number;
}

function listFilledFields(row: ImportRow): ImportField[] {
  return IMPORT_FIELDS.filter((field) => row[field] !== '');
}

/** A name with a description or notes identifies a box in any Location. A name alone does not. */
function listIdentifyingFields(row: ImportRow): ImportField[] {
  const contentFields = CONTENT_FIELDS.filter((field) => row[field] !== '');
  return contentFields.length > 1 ? contentFields : listFilledFields(row);
}

/** Returns a function that finds the boxes equal to a row in `fields`. */
function createBoxLookup(boxes: ImportFields[]) {
  const indexesByFieldList: Record<string, Map<string, ImportFields[]>> = {};

  return function findBoxes(row: ImportRow, fields: ImportField[]): ImportFields[] {
    const buildKey = (values: ImportFields) => buildComparisonKey(values, fields);
    const index = (indexesByFieldList[fields.join()] ??= groupByKey(boxes, buildKey));
    return index.get(buildKey(row)) ?? [];
  };
}

/**
 * Pairs rows with stored boxes, one to one. An empty field of a row matches any value, so the
 * result is independent of the default destination and of text that was added to a box later.
 */
export function matchRows(rows: ImportRow[], storedBoxes: ImportFields[]): RowMatches {
  const findBoxes = createBoxLookup(storedBoxes);
  const hasStoredName = (row: ImportRow) => findBoxes(row, ['name']).length > 0;

  // Of the rows that match one box, an unmoved row takes precedence, then the most complete one.
  const candidateRows = rows
    .filter(hasStoredName)
    .sort(
      (left, right) =>
        listFilledFields(right).length - listFilledFields(left).length ||
        left.rowNumber - right.rowNumber,
    );
  let matchedRows = findMaximumMatching(candidateRows, (row) =>
    findBoxes(row, listFilledFields(row)),
  );
  if (matchedRows.size < candidateRows.length) {
    const unmovedRowsFirst = [...new Set([...matchedRows, ...candidateRows])];
    matchedRows = findMaximumMatching(unmovedRowsFirst, (row) =>
      findBoxes(row, listIdentifyingFields(row)),
    );
  }

  const newRows = rows.filter((row) => !matchedRows.has(row));
  const newNames = new Set(
    newRows.filter((row) => !hasStoredName(row)).map((row) => buildComparisonKey(row, ['name'])),
  );
  return {
    newRows,
    existingRows: rows.filter((row) => matchedRows.has(row)),
    duplicateNameCount: newRows.length - newNames.size,
  };
}
