import { listBoxIds } from '../database/boxQueries';
import { listLabels } from '../database/labelRepository';
import { createLabelIndex } from '../matching/labelIndex';
import { useRecordQuery } from './useRecords';

/** The labels of every Space, prepared for matching. */
export function useLabelIndexQuery() {
  return useRecordQuery(['labelIndex'], async (context) => {
    const [boxIds, labels] = await Promise.all([listBoxIds(context, {}), listLabels(context)]);
    return { labelIndex: createLabelIndex(boxIds, labels), labelCount: labels.length };
  });
}
