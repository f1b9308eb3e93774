import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import type { PrintJob } from '../../printing/labelDocument';
import { paginateLabels } from '../../printing/pagination';
import { useLabelExport } from './useLabelExport';

interface Props {
  job: PrintJob;
  /** Names the exported file. */
  title: string;
  onExported?: () => void;
}

export function PrintJobFooter({ job, title, onExported }: Props) {
  const { t } = useTranslation();
  const { printLabels, exportPdf, pendingAction, failedAction, progress } = useLabelExport({
    title,
    onExported,
  });
  const pageCount = paginateLabels(job.labels, job.sheet, job.startIndex).length;

  return (
    <>
      {failedAction && <Notice tone="danger" message={t(`printing.errors.${failedAction}`)} />}
      {progress && progress.pageCount > 1 ? (
        <ProgressBar
          label={
            progress.renderedPageCount < progress.pageCount
              ? t('printing.progress', { ...progress })
              : t('printing.creatingPdf')
          }
          fraction={progress.renderedPageCount / progress.pageCount}
        />
      ) : (
        <AppText variant="mono" color="textMuted" align="center" aria-live="polite">
          {`${t('printing.labelCount', { count: job.labels.length })} · ${t('printing.pageCount', { count: pageCount })}`}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('printing.exportPdf')}
          icon="document-outline"
          variant="outline"
          isLoading={pendingAction === 'pdf'}
          isDisabled={pendingAction === 'print'}
          onPress={() => exportPdf(job)}
          style={styles.button}
        />
        <Button
          label={t('printing.print')}
          icon="print"
          isLoading={pendingAction === 'print'}
          isDisabled={pendingAction === 'pdf'}
          onPress={() => printLabels(job)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '40%' },
});
