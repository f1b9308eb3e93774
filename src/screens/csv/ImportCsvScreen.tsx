import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import type { CsvDocument } from '../../csv/readDocument';
import type { ImportResult } from '../../database/import/boxImport';
import { useImportPreviewQuery } from '../../hooks/useBoxImport';
import type { Progress } from '../../utils/runInBatches';
import { FileCard } from './FileCard';
import { FileProblemState } from './FileProblemState';
import { ImportForm } from './ImportForm';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportSuccess } from './ImportSuccess';
import { JobProgress } from './JobProgress';
import { useCsvDocument } from './useCsvDocument';

export function ImportCsvScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('csv.import.title')} />
      <ImportStep />
    </Screen>
  );
}

function ImportStep() {
  const { state, chooseFile } = useCsvDocument();
  const [result, setResult] = useState<ImportResult | null>(null);

  switch (state.status) {
    case 'idle':
      return <ImportIntroduction onChooseFile={chooseFile} />;
    case 'reading':
      return <ReadingStep fileName={state.fileName} progress={state.progress} />;
    case 'failed':
      return (
        <FileProblemState
          fileName={state.fileName}
          problem={state.problem}
          onChooseFile={chooseFile}
        />
      );
    case 'parsed':
      return result ? (
        <ImportSuccess result={result} invalidRows={state.csvDocument.invalidRows} />
      ) : (
        <PreviewStep
          csvDocument={state.csvDocument}
          onChooseFile={chooseFile}
          onImported={setResult}
        />
      );
  }
}

function ReadingStep({ fileName, progress }: { fileName: string; progress: Progress | null }) {
  return (
    <ScreenBody footer={<JobProgress job="read" progress={progress} />}>
      <FileCard fileName={fileName} />
      <SkeletonList rowCount={3} />
    </ScreenBody>
  );
}

interface PreviewStepProps {
  csvDocument: CsvDocument;
  onChooseFile: () => Promise<void>;
  onImported: (result: ImportResult) => void;
}

function PreviewStep(props: PreviewStepProps) {
  const { data: preview, isError, refetch } = useImportPreviewQuery(props.csvDocument);
  if (preview) return <ImportForm preview={preview} {...props} />;
  if (!isError) return <ReadingStep fileName={props.csvDocument.fileName} progress={null} />;
  return (
    <ScreenBody>
      <ErrorState onRetry={refetch} />
    </ScreenBody>
  );
}
