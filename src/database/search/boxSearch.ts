import { MAX_SEARCH_QUERY_LENGTH } from '../../config/limits';
import { selectBoxSummaries } from '../boxSummaries';
import { isOneOf } from '../conditions';
import type { Database, QueryExecutor } from '../database';
import { boxes } from '../schema';
import { parseQueryTerms } from './queryTerms';
import { selectMatchingBoxIds, type SearchCriteria } from './searchQueries';
import { buildSearchResult, type SearchResult } from './searchResult';
import { findSimilarWords, isCorrectableTerm } from './similarWords';
import { createVocabularyReader } from './vocabulary';

export const SEARCH_PAGE_SIZE = 30;

export interface SearchRequest {
  query: string;
  /** Defaults to all Spaces. */
  spaceId?: string;
  offset?: number;
}

export interface SearchPage {
  results: SearchResult[];
  /** The number of results on all pages. */
  totalCount: number;
  /** No box matched exactly, and the results match near spellings. */
  isSimilar: boolean;
}

const EMPTY_PAGE: SearchPage = { results: [], totalCount: 0, isSimilar: false };

export function isQueryTooLong(query: string): boolean {
  return [...query.trim()].length > MAX_SEARCH_QUERY_LENGTH;
}

async function selectPage(executor: QueryExecutor, criteria: SearchCriteria, offset: number) {
  const { boxIds, totalCount } = await selectMatchingBoxIds(executor, criteria, {
    offset,
    limit: SEARCH_PAGE_SIZE,
  });
  if (boxIds.length === 0) return { results: [], totalCount };

  const summaries = await selectBoxSummaries(executor, isOneOf(boxes.id, boxIds));
  summaries.sort((left, right) => boxIds.indexOf(left.id) - boxIds.indexOf(right.id));
  const spellings = criteria.termSpellings.flat();
  return { results: summaries.map((box) => buildSearchResult(box, spellings)), totalCount };
}

/** Returns the search function of `database`. Reuse it: it caches the words for near spellings. */
export function createBoxSearch(database: Database) {
  const readVocabulary = createVocabularyReader();

  return async function searchBoxes({
    query,
    spaceId,
    offset = 0,
  }: SearchRequest): Promise<SearchPage> {
    if (isQueryTooLong(query)) {
      throw new RangeError(`Search query is too long: maxLength=${MAX_SEARCH_QUERY_LENGTH}`);
    }
    const terms = parseQueryTerms(query);
    if (terms.length === 0) return EMPTY_PAGE;

    return database.runQuery(async (executor) => {
      const exactSpellings = terms.map((term) => [term]);
      const exactPage = await selectPage(
        executor,
        { termSpellings: exactSpellings, spaceId },
        offset,
      );
      if (exactPage.totalCount > 0) return { ...exactPage, isSimilar: false };
      if (!terms.some(isCorrectableTerm)) return EMPTY_PAGE;

      const vocabulary = await readVocabulary(executor);
      const termSpellings = terms.map((term) => [term, ...findSimilarWords(term, vocabulary)]);
      if (termSpellings.every((spellings) => spellings.length === 1)) return EMPTY_PAGE;
      const similarPage = await selectPage(executor, { termSpellings, spaceId }, offset);
      return { ...similarPage, isSimilar: similarPage.totalCount > 0 };
    });
  };
}
