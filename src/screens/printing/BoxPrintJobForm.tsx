import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/ToastProvider';
import { useAddMissingQrLabels } from '../../hooks/useLabels';
import { createPrintableLabel, hasPhotographedLabel } from '../../printing/boxLabel';
import type { BoxSummary } from '../../types/records';
import { PrintJobForm } from './PrintJobForm';

interface Props {
  /** At least one box, all of one Space. */
  boxes: BoxSummary[];
}

/** Prints each box's label, and registers the QR code that an unlabelled box prints. */
export function BoxPrintJobForm({ boxes }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const addMissingQrLabels = useAddMissingQrLabels();
  const labels = useMemo(() => boxes.map(createPrintableLabel), [boxes]);

  const unlabelledBoxIds = boxes.filter((box) => box.label === null).map((box) => box.id);
  const unlabelledCount = unlabelledBoxIds.length;
  const photographedCount = boxes.filter(hasPhotographedLabel).length;
  const messages = [
    unlabelledCount > 0 && t('printing.qrFallback.unlabelled', { count: unlabelledCount }),
    photographedCount > 0 && t('printing.qrFallback.photographed', { count: photographedCount }),
  ].filter(Boolean);

  function registerQrLabels() {
    if (unlabelledCount === 0) return;
    addMissingQrLabels.mutate(unlabelledBoxIds, {
      onSuccess: () => showToast(t('printing.qrFallback.saved', { count: unlabelledCount })),
      onError: () => showToast(t('printing.errors.saveLabels'), 'error'),
    });
  }

  return (
    <PrintJobForm
      labels={labels}
      title={t('printing.fileTitle', { name: getContainerName(boxes) })}
      notice={
        messages.length > 0 && (
          <Notice tone="accent" icon="qr-code-outline" message={messages.join(' ')} />
        )
      }
      onExported={registerQrLabels}
    />
  );
}

/** Returns the name of the Location that holds all of `boxes`, or else of their Space. */
function getContainerName(boxes: BoxSummary[]): string {
  const [{ locationId, locationName, spaceName }] = boxes;
  return boxes.every((box) => box.locationId === locationId) ? locationName : spaceName;
}
