import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScreenBody } from '../../components/ScreenBody';
import { useToast } from '../../components/ToastProvider';
import type { CsvDocument } from '../../csv/readDocument';
import type { ImportPreview, ImportResult } from '../../database/import/boxImport';
import type { Destination } from '../../database/import/importRow';
import { useImportBoxes } from '../../hooks/useBoxImport';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useWriteRunner } from '../../hooks/useWriteRunner';
import { useProGate } from '../../pro/useProGate';
import type { Progress } from '../../utils/runInBatches';
import { WriteErrorNotice } from '../WriteErrorNotice';
import { BoxRowList } from './BoxRowList';
import { DefaultDestinationFields } from './DefaultDestinationFields';
import { DestinationList } from './DestinationList';
import { FileCard } from './FileCard';
import { InvalidRowList } from './InvalidRowList';
import { JobProgress } from './JobProgress';
import { PreviewNotices } from './PreviewNotices';
import { RowCounts } from './RowCounts';
import { useDefaultDestinationForm } from './useDefaultDestinationForm';

interface Props {
  csvDocument: CsvDocument;
  preview: ImportPreview;
  onChooseFile: () => Promise<void>;
  onImported: (result: ImportResult) => void;
}

/** Shows what the import would do, and runs it on confirmation. */
export function ImportForm({ csvDocument, preview, onChooseFile, onImported }: Props) {
  const { t } = useTranslation();
  const { fileName, rows, invalidRows, mergedRowCount } = csvDocument;
  const { newRows, existingRows, duplicateNameCount, containers } = preview;
  const showToast = useToast();
  const { requirePro } = useProGate();
  const { mutateAsync: importBoxes, isPending } = useImportBoxes();
  const { runWrite, writeError } = useWriteRunner();
  const { form, missingFields } = useDefaultDestinationForm(newRows);
  const [progress, setProgress] = useState<Progress | null>(null);

  useUnsavedChangesGuard(form.formState.isDirty && !isPending);
  // Only this screen reports the outcome of the transaction.
  usePreventRemove(isPending, () => showToast(t('csv.import.stillRunning'), 'error'));

  async function submitImport(defaults: Destination) {
    if (!(await requirePro('importCsv'))) return;
    setProgress(null);
    onImported(await importBoxes({ rows, defaults, onProgress: setProgress }));
  }

  const footer =
    newRows.length === 0 ? (
      <Button
        label={t('csv.import.chooseAnotherFile')}
        icon="folder-open-outline"
        onPress={onChooseFile}
      />
    ) : (
      <>
        <WriteErrorNotice error={writeError} />
        {isPending && <JobProgress job="import" progress={progress} />}
        <Button
          label={t('csv.import.confirm', { count: newRows.length })}
          isLoading={isPending}
          onPress={() => runWrite(form.handleSubmit(submitImport))}
        />
      </>
    );

  return (
    <ScreenBody footer={footer}>
      <FileCard
        fileName={fileName}
        rowCount={rows.length + invalidRows.length + mergedRowCount}
        onChange={isPending ? undefined : onChooseFile}
      />
      <RowCounts
        counts={{ new: newRows.length, existing: existingRows.length, invalid: invalidRows.length }}
      />
      {newRows.length === 0 && <Notice tone="highlight" message={t('csv.preview.nothingNew')} />}
      <PreviewNotices parsedBoxes={csvDocument} duplicateNameCount={duplicateNameCount} />
      <DefaultDestinationFields form={form} missingFields={missingFields} containers={containers} />
      <InvalidRowList invalidRows={invalidRows} />
      <DestinationList preview={preview} control={form.control} />
      <BoxRowList title={t('csv.preview.newRows')} rows={newRows} />
      <BoxRowList title={t('csv.preview.existingRows')} rows={existingRows} />
    </ScreenBody>
  );
}
