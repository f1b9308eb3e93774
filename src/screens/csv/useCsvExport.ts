import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serializeBoxes } from '../../csv/serializeBoxes';
import { listBoxSummaries } from '../../database/boxQueries';
import { useRepositoryContext } from '../../hooks/DatabaseProvider';
import { useProGate } from '../../pro/useProGate';
import { useServices } from '../../services/ServicesProvider';
import type { Space } from '../../types/records';
import { createFileName } from '../../utils/fileName';
import type { Progress } from '../../utils/runInBatches';

/** Returns YYYY-MM-DD in the device's time zone. */
function formatLocalDate(time: number): string {
  const date = new Date(time);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function useCsvExport() {
  const { t } = useTranslation();
  const { fileStorage, fileSharer, getCurrentTime } = useServices();
  const context = useRepositoryContext();
  const navigation = useNavigation();
  const { requirePro } = useProGate();
  const [progress, setProgress] = useState<Progress | null>(null);

  const { mutateAsync, isPending, isError } = useMutation({
    async mutationFn(space: Space | null) {
      const boxes = await listBoxSummaries(context, { spaceId: space?.id });
      const bytes = await serializeBoxes(boxes, setProgress);
      // The share sheet must not open over another screen.
      if (!navigation.isFocused()) return;
      const title = `Whichbox ${formatLocalDate(getCurrentTime())} ${space?.name ?? ''}`;
      const uri = await fileStorage.writeTemporaryFile(createFileName(title, 'csv'), bytes);
      await fileSharer.shareFile(uri, { mimeType: 'text/csv', dialogTitle: t('csv.export.title') });
    },
    onSettled: () => setProgress(null),
  });

  /** Shares the boxes of `space`, or of all Spaces for null. A failure sets `isError`. */
  async function exportBoxes(space: Space | null) {
    if (await requirePro('exportCsv')) await mutateAsync(space).catch(() => undefined);
  }

  return { exportBoxes, isPending, isError, progress };
}
