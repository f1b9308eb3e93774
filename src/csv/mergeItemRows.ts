import {
  buildComparisonKey,
  DESTINATION_FIELDS,
  type ImportRow,
} from '../database/import/importRow';

function mergeGroup(rows: ImportRow[]): ImportRow {
  const joinLines = (lines: Iterable<string>) => [...lines].filter(Boolean).join('\n');
  return {
    ...rows[0],
    description: joinLines(rows.map((row) => row.description)),
    notes: joinLines(new Set(rows.map((row) => row.notes))),
  };
}

/**
 * Merges the rows that list the items of one box. They repeat its name, and repeat or omit its
 * destination. Several boxes may be named "Books", so a name without a digit identifies one box
 * only when `hasItemColumn`.
 */
export function mergeItemRows(rows: ImportRow[], hasItemColumn: boolean): ImportRow[] {
  const groups = new Set<ImportRow[]>();
  const groupsByKey = new Map<string, ImportRow[]>();
  const latestGroupsByName = new Map<string, ImportRow[]>();

  for (const row of rows) {
    const name = buildComparisonKey(row, ['name']);
    const key = buildComparisonKey(row, ['name', ...DESTINATION_FIELDS]);
    const hasDestination = DESTINATION_FIELDS.some((field) => row[field] !== '');
    const group = (hasDestination ? groupsByKey.get(key) : latestGroupsByName.get(name)) ?? [];
    group.push(row);
    groups.add(group);

    if (hasItemColumn ? name !== '' : /\d/.test(name)) {
      groupsByKey.set(key, group);
      latestGroupsByName.set(name, group);
    }
  }

  return Array.from(groups, mergeGroup);
}
