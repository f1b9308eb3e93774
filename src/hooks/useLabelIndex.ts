import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { listBoxIds } from '../database/boxQueries';
import { listLabels } from '../database/labelRepository';
import { createLabelIndex } from '../matching/labelIndex';
import { useRepositoryContext } from './DatabaseProvider';
import { buildRecordQueryOptions } from './useRecords';

/** The labels of every Space, prepared for matching. */
export function useLabelIndexQuery() {
  const context = useRepositoryContext();
  return useQuery({
    ...buildRecordQueryOptions(['labelIndex']),
    async queryFn() {
      const [boxIds, labels] = await Promise.all([listBoxIds(context, {}), listLabels(context)]);
      return { labelIndex: createLabelIndex(boxIds, labels), labelCount: labels.length };
    },
    // The Scan tab stays mounted, and would otherwise read every label after each write.
    enabled: useIsFocused(),
    structuralSharing: false,
  });
}
