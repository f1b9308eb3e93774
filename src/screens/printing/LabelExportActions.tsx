import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LabelCard } from '../../components/LabelCard';
import { Notice } from '../../components/Notice';
import { getPlainSheetId, SHEETS } from '../../printing/sheets';
import { useIsPro } from '../../pro/EntitlementProvider';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import type { PrintableLabel } from '../../types/printableLabel';
import { ExportTile } from './ExportTile';
import { useLabelExport } from './useLabelExport';
import { useLabelSheet } from './useLabelSheet';

const CAPTURE_WIDTH = 360;

interface Props {
  label: PrintableLabel;
}

/** Prints or exports one label on plain paper. Sticker sheets have a screen of their own. */
export function LabelExportActions({ label }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { sheetId } = useLabelSheet();
  const captureRef = useRef<View>(null);
  const { printLabels, exportPdf, exportPng, pendingAction, failedAction } = useLabelExport({
    title: label.boxName,
  });

  const plainSheet = SHEETS[getPlainSheetId(SHEETS[sheetId].paperId)];
  const job = { labels: [label], sheet: plainSheet, startIndex: 0 };

  return (
    <View style={styles.container}>
      {failedAction && <Notice tone="danger" message={t(`printing.errors.${failedAction}`)} />}
      <View style={styles.tiles}>
        <ExportTile
          label={t('printing.print')}
          icon="print-outline"
          isLoading={pendingAction === 'print'}
          onPress={() => printLabels(job)}
        />
        <ExportTile
          label={t('printing.exportPdf')}
          icon="document-outline"
          isLoading={pendingAction === 'pdf'}
          onPress={() => exportPdf(job)}
        />
        <ExportTile
          label={t('printing.exportPng')}
          icon="image-outline"
          isLoading={pendingAction === 'png'}
          onPress={() => exportPng(captureRef)}
        />
      </View>
      {isPro && (
        <Button
          label={t('printing.printOnStickers')}
          icon="grid-outline"
          variant="text"
          onPress={() => navigation.navigate('PrintLabels', { scope: { label } })}
        />
      )}

      {/* The PNG comes from this copy, which has square corners and one width on every phone. */}
      <View aria-hidden style={styles.offscreen}>
        <View ref={captureRef} collapsable={false} style={styles.capture}>
          <LabelCard label={label} style={styles.capturedCard} />
        </View>
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { gap: 6 },
    tiles: { flexDirection: 'row', gap: spacing.list, marginTop: 6 },
    offscreen: { position: 'absolute', bottom: 0, left: -2 * CAPTURE_WIDTH, pointerEvents: 'none' },
    capture: { width: CAPTURE_WIDTH, backgroundColor: colors.labelBackground },
    capturedCard: { borderWidth: 0, borderRadius: 0 },
  });
}
