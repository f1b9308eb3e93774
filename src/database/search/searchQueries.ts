import { and, count, desc, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isLive } from '../conditions';
import type { QueryExecutor } from '../database';
import { boxes, labelReferences, locations, spaces } from '../schema';

export interface SearchCriteria {
  /** The accepted folded spellings of each term. A box must contain one spelling of every term. */
  termSpellings: string[][];
  spaceId: string | undefined;
}

// Unlike LIKE, instr() has no wildcards to escape.
function buildContainsCondition(text: SQLWrapper, spellings: string[]): SQL {
  const conditions = spellings.map((spelling) => sql`instr(${text}, ${spelling}) > 0`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

function buildTermCondition(executor: QueryExecutor, spellings: string[]) {
  const matchingLocations = executor
    .select({ id: locations.id })
    .from(locations)
    .where(buildContainsCondition(locations.searchText, spellings));
  const matchingLabels = executor
    .select({ id: labelReferences.id })
    .from(labelReferences)
    .where(
      and(buildContainsCondition(labelReferences.searchText, spellings), isLive(labelReferences)),
    );
  return or(
    buildContainsCondition(boxes.searchText, spellings),
    inArray(boxes.locationId, matchingLocations),
    inArray(boxes.id, matchingLabels),
  );
}

function buildSearchCondition(executor: QueryExecutor, { termSpellings, spaceId }: SearchCriteria) {
  const searchedLocations = executor
    .select({ id: locations.id })
    .from(locations)
    .innerJoin(spaces, eq(spaces.id, locations.spaceId))
    .where(spaceId === undefined ? undefined : eq(spaces.id, spaceId));
  return and(
    ...termSpellings.map((spellings) => buildTermCondition(executor, spellings)),
    isLive(boxes),
    // The unary plus keeps SQLite off the Location index: a sequential scan is faster here.
    sql`+${boxes.locationId} in ${searchedLocations}`,
  );
}

/** Counts the terms that the name contains, with half a point more for one that starts a word. */
function buildNameScore(termSpellings: string[][]): SQL {
  const termScores = termSpellings.map((spellings) => {
    const isInName = buildContainsCondition(boxes.searchName, spellings);
    const startsWord = buildContainsCondition(
      sql`' ' || ${boxes.searchName}`,
      spellings.map((spelling) => ` ${spelling}`),
    );
    return sql`iif(${isInName}, 1 + 0.5 * ${startsWord}, 0)`;
  });
  return sql.join(termScores, sql` + `);
}

/** Returns one page of matching box ids: name matches first, then in natural order. */
export async function selectMatchingBoxIds(
  executor: QueryExecutor,
  criteria: SearchCriteria,
  { offset, limit }: { offset: number; limit: number },
): Promise<string[]> {
  const rows = await executor
    .select({ id: boxes.id })
    .from(boxes)
    .where(buildSearchCondition(executor, criteria))
    .orderBy(desc(buildNameScore(criteria.termSpellings)), boxes.sortKey, boxes.id)
    .limit(limit)
    .offset(offset);
  return rows.map((row) => row.id);
}

export async function countMatchingBoxes(
  executor: QueryExecutor,
  criteria: SearchCriteria,
): Promise<number> {
  const [{ boxCount }] = await executor
    .select({ boxCount: count() })
    .from(boxes)
    .where(buildSearchCondition(executor, criteria));
  return boxCount;
}
