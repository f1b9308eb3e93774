import {
  dismissBoxConflict,
  listBoxConflicts,
  restoreBoxConflict,
} from '../sync/conflicts/conflictRepository';
import { useRecordMutation, useRecordQuery } from './useRecords';

export function useBoxConflictsQuery(boxId: string) {
  return useRecordQuery(['boxConflicts', boxId], (context) => listBoxConflicts(context, boxId));
}

export function useRestoreBoxConflict() {
  return useRecordMutation('restoreBoxConflict', restoreBoxConflict);
}

export function useDismissBoxConflict() {
  return useRecordMutation('dismissBoxConflict', dismissBoxConflict);
}
