import { getRecordCounts } from '../database/recordCounts';
import { useRecordQuery } from './useRecords';

export function useRecordCountsQuery() {
  return useRecordQuery(['counts'], getRecordCounts);
}
