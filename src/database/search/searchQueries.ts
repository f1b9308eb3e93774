import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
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
      // The first condition selects the partial index that holds only text labels.
      and(
        sql`${labelReferences.searchText} <> ''`,
        buildContainsCondition(labelReferences.searchText, spellings),
        isLive(labelReferences),
      ),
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

/** Counts the terms that the name contains, plus 0.5 for each that starts a word. */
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

/** Counts the matches and ranks one page of them in a single scan: name matches come first. */
export async function selectMatchingBoxIds(
  executor: QueryExecutor,
  criteria: SearchCriteria,
  { offset, limit }: { offset: number; limit: number },
): Promise<{ boxIds: string[]; totalCount: number }> {
  const [totalCount, boxIdsJson] = await executor.get<[number, string]>(sql`
    with matches as materialized (
      select id, sort_key, ${buildNameScore(criteria.termSpellings)} as name_score
      from ${boxes} where ${buildSearchCondition(executor, criteria)}
    )
    select (select count(*) from matches), json_group_array(id)
    from (
      select id from matches order by name_score desc, sort_key, id limit ${limit} offset ${offset}
    )`);
  return { totalCount, boxIds: JSON.parse(boxIdsJson) };
}
