import type { LabelInput } from '../database/inputSchemas';
import { addMissingQrLabels, listLabels, saveLabel } from '../database/labelRepository';
import { useRecordMutation, useRecordQuery } from './useRecords';

export function useLabelsQuery() {
  return useRecordQuery(['labels'], listLabels);
}

export function useSaveLabel() {
  return useRecordMutation(
    'saveLabel',
    (context, { boxId, label }: { boxId: string; label: LabelInput }) =>
      saveLabel(context, boxId, label),
  );
}

export function useAddMissingQrLabels() {
  return useRecordMutation('addMissingQrLabels', addMissingQrLabels);
}
