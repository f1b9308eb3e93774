import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { RepositoryContext } from '../database/repositoryContext';
import { useRepositoryContext } from './DatabaseProvider';

/** The prefix of every record query key and mutation key. */
export const RECORDS_KEY = ['records'] as const;

/** Only a write makes the result of a record query stale. */
export function buildRecordQueryOptions(key: QueryKey) {
  return { queryKey: [...RECORDS_KEY, ...key], staleTime: Infinity };
}

/** The query stays pending while `readRecords` is null. */
export function useRecordQuery<Data>(
  key: QueryKey,
  readRecords: ((context: RepositoryContext) => Promise<Data>) | null,
) {
  const context = useRepositoryContext();
  return useQuery({
    ...buildRecordQueryOptions(key),
    queryFn: readRecords ? () => readRecords(context) : skipToken,
  });
}

export function useRecordMutation<Variables, Result>(
  name: string,
  writeRecords: (context: RepositoryContext, variables: Variables) => Promise<Result>,
) {
  const context = useRepositoryContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [...RECORDS_KEY, name],
    mutationFn: (variables: Variables) => writeRecords(context, variables),
    onSuccess: () => invalidateRecordQueries(queryClient),
  });
}

/**
 * Refetches the queries on screen without waiting for them. The others are dropped, so that a
 * screen never opens on outdated records.
 */
export function invalidateRecordQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({
    queryKey: RECORDS_KEY,
    fetchStatus: 'idle',
    predicate: (query) => query.getObserversCount() === 0,
  });
  void queryClient.invalidateQueries({ queryKey: RECORDS_KEY });
}
