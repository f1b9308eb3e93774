import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { deleteBoxes } from '../database/boxDeletion';
import { moveBoxes } from '../database/boxMove';
import {
  getBox,
  listBoxIds,
  listBoxPage,
  listBoxSummaries,
  listShelves,
} from '../database/boxQueries';
import { createBox, updateBox, type BoxEdit } from '../database/boxRepository';
import type { BoxInput, MoveInput } from '../database/inputSchemas';
import { useGetRecordLimits } from '../pro/EntitlementProvider';
import type { BoxFilter, BoxSummary } from '../types/records';
import { useRepositoryContext } from './DatabaseProvider';
import { buildRecordQueryOptions, useRecordMutation, useRecordQuery } from './useRecords';

const BOX_PAGE_SIZE = 50;

function flattenPages(data: InfiniteData<BoxSummary[]>): BoxSummary[] {
  return data.pages.flat();
}

/** `data` holds the boxes of all loaded pages, ordered by Location and name. */
export function useBoxListQuery(filter: BoxFilter) {
  const context = useRepositoryContext();
  return useInfiniteQuery({
    ...buildRecordQueryOptions(['boxList', filter]),
    queryFn: ({ pageParam: offset }) =>
      listBoxPage(context, filter, { offset, limit: BOX_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === BOX_PAGE_SIZE ? lastOffset + BOX_PAGE_SIZE : undefined,
    select: flattenPages,
  });
}

/** `data` is null for an unknown or deleted box. The query stays pending without `boxId`. */
export function useBoxQuery(boxId: string | undefined) {
  return useRecordQuery(['box', boxId], boxId ? (context) => getBox(context, boxId) : null);
}

export function useBoxSummariesQuery(filter: BoxFilter) {
  return useRecordQuery(['boxSummaries', filter], (context) => listBoxSummaries(context, filter));
}

export function useShelvesQuery(locationId: string) {
  return useRecordQuery(['shelves', locationId], (context) => listShelves(context, locationId));
}

/** Returns a function that reads the ids of the matching live boxes at call time. */
export function useListBoxIds() {
  const context = useRepositoryContext();
  return useCallback((filter: BoxFilter) => listBoxIds(context, filter), [context]);
}

export function useCreateBox() {
  const getRecordLimits = useGetRecordLimits();
  return useRecordMutation('createBox', (context, input: BoxInput) =>
    createBox(context, input, getRecordLimits()),
  );
}

export function useUpdateBox() {
  return useRecordMutation(
    'updateBox',
    (context, { boxId, ...edit }: BoxEdit & { boxId: string }) => updateBox(context, boxId, edit),
  );
}

export function useMoveBoxes() {
  return useRecordMutation(
    'moveBoxes',
    (context, { boxIds, ...input }: MoveInput & { boxIds: string[] }) =>
      moveBoxes(context, boxIds, input),
  );
}

export function useDeleteBoxes() {
  return useRecordMutation('deleteBoxes', deleteBoxes);
}
