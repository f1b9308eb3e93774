import { importBoxes, previewImport, type ImportRequest } from '../database/import/boxImport';
import type { ImportRow } from '../database/import/importRow';
import { useGetRecordLimits } from '../pro/EntitlementProvider';
import { useRecordMutation, useRecordQuery } from './useRecords';

/** `uri` identifies `rows` in the query key, since every picked file has its own. */
export function useImportPreviewQuery({ uri, rows }: { uri: string; rows: ImportRow[] }) {
  return useRecordQuery(['importPreview', uri], (context) => previewImport(context, rows));
}

export function useImportBoxes() {
  const getRecordLimits = useGetRecordLimits();
  return useRecordMutation('importBoxes', (context, request: ImportRequest) =>
    importBoxes(context, request, getRecordLimits()),
  );
}
