import { groupByKey } from '../../utils/groupByKey';
import { normalizeForComparison, type Destination, type ImportRow } from './importRow';

/** The visible Spaces and Locations, in display order. */
export interface StoredContainers {
  spaces: { id: string; name: string }[];
  locations: { id: string; name: string; spaceId: string }[];
}

export interface PlannedLocation {
  /** Undefined for a Location that the import creates. */
  storedId: string | undefined;
  name: string;
  rows: ImportRow[];
}

export interface PlannedSpace {
  /** Undefined for a Space that the import creates. */
  storedId: string | undefined;
  name: string;
  locations: PlannedLocation[];
}

/** Groups `rows` by name, and pairs each group with the first stored record of that name. */
function assignRows(
  rows: ImportRow[],
  getName: (row: ImportRow) => string,
  storedRecords: { id: string; name: string }[],
) {
  const recordsByName = groupByKey(storedRecords, ({ name }) => normalizeForComparison(name));
  const rowsByName = groupByKey(rows, (row) => normalizeForComparison(getName(row)));
  return [...rowsByName].map(([key, group]) => {
    const record = recordsByName.get(key)?.[0];
    return { storedId: record?.id, name: record?.name ?? getName(group[0]), rows: group };
  });
}

/** Distributes `rows` over stored and new Spaces and Locations. */
export function planSpaces(
  rows: ImportRow[],
  defaults: Pick<Destination, 'space' | 'location'>,
  containers: StoredContainers,
): PlannedSpace[] {
  return assignRows(rows, (row) => row.space || defaults.space, containers.spaces).map((space) => ({
    storedId: space.storedId,
    name: space.name,
    locations: assignRows(
      space.rows,
      (row) => row.location || defaults.location,
      containers.locations.filter((location) => location.spaceId === space.storedId),
    ),
  }));
}
