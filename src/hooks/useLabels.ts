import type { LabelInput } from '../database/inputSchemas';
import { addMissingQrLabels, saveLabel } from '../database/labelRepository';
import { useRecordMutation } from './useRecords';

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
