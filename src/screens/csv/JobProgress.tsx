import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import type { Progress } from '../../utils/runInBatches';

interface Props {
  job: 'export' | 'read' | 'import';
  /** Null until the first batch has completed. */
  progress: Progress | null;
}

export function JobProgress({ job, progress }: Props) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={progress ? t(`csv.progress.${job}`, { ...progress }) : t('csv.progress.preparing')}
      fraction={progress ? progress.completedCount / progress.totalCount : 0}
    />
  );
}
