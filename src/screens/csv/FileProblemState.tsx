import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/ScreenBody';
import { MAX_FILE_SIZE_MB, MAX_ROW_COUNT } from '../../csv/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ExampleTable } from './ExampleTable';
import { FileCard } from './FileCard';
import type { DocumentProblem } from './useCsvDocument';

interface Props {
  /** Undefined when the picker itself failed. */
  fileName: string | undefined;
  problem: DocumentProblem;
  onChooseFile: () => Promise<void>;
}

export function FileProblemState({ fileName, problem, onChooseFile }: Props) {
  const { t } = useTranslation();
  const title = t(`csv.fileProblems.${problem.code}.title`);
  const message = t(`csv.fileProblems.${problem.code}.message`, {
    replace: { ...problem, maxSizeMb: MAX_FILE_SIZE_MB, maxRowCount: MAX_ROW_COUNT },
  });
  useAnnouncement(title);

  return (
    <ScreenBody
      footer={
        <Button
          label={t('csv.import.chooseAnotherFile')}
          icon="folder-open-outline"
          onPress={onChooseFile}
        />
      }
    >
      {fileName !== undefined && <FileCard fileName={fileName} />}
      <EmptyState icon="warning-outline" tone="danger" title={title} message={message}>
        {problem.code === 'noNameColumn' && <ExampleTable />}
      </EmptyState>
    </ScreenBody>
  );
}
