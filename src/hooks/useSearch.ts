import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createBoxSearch, SEARCH_PAGE_SIZE, type SearchPage } from '../database/search/boxSearch';
import { useRepositoryContext } from './DatabaseProvider';
import { buildRecordQueryOptions } from './useRecords';

function mergePages({ pages }: InfiniteData<SearchPage>): SearchPage {
  return { ...pages[0], results: pages.flatMap((page) => page.results) };
}

/** While a new query loads, `data` keeps the previous results. An empty query has no `data`. */
export function useSearchQuery(query: string, spaceId: string | undefined) {
  const { database } = useRepositoryContext();
  const searchBoxes = useMemo(() => createBoxSearch(database), [database]);
  const hasQuery = query !== '';

  return useInfiniteQuery({
    ...buildRecordQueryOptions(['search', query, spaceId]),
    queryFn: ({ pageParam: offset }) => searchBoxes({ query, spaceId, offset }),
    enabled: hasQuery,
    placeholderData: hasQuery ? keepPreviousData : undefined,
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) => {
      const nextOffset = lastOffset + SEARCH_PAGE_SIZE;
      return nextOffset < lastPage.totalCount ? nextOffset : undefined;
    },
    select: mergePages,
  });
}
