import { useNavigation } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import {
  renderLabelDocument,
  type PrintJob,
  type RenderProgress,
} from '../../printing/labelDocument';
import { useProGate } from '../../pro/useProGate';
import { useServices } from '../../services/ServicesProvider';
import { createFileName } from '../../utils/fileName';

export type ExportAction = 'print' | 'pdf' | 'png';

const MIME_TYPES = { pdf: 'application/pdf', png: 'image/png' };

interface Options {
  /** Names the exported file. */
  title: string;
  onExported?: () => void;
}

/** Runs one label export at a time, each behind the Pro gate. */
export function useLabelExport({ title, onExported }: Options) {
  const { printer, viewCapturer, fileStorage, fileSharer } = useServices();
  const navigation = useNavigation();
  const { requirePro } = useProGate();
  const [pendingAction, setPendingAction] = useState<ExportAction | null>(null);
  const [failedAction, setFailedAction] = useState<ExportAction | null>(null);
  const [progress, setProgress] = useState<RenderProgress | null>(null);

  /** `operation` resolves to false when the user has cancelled it. */
  const runAction = useExclusiveAction(
    async (action: ExportAction, operation: () => Promise<boolean>) => {
      if (!(await requirePro(action === 'print' ? 'print' : 'exportLabel'))) return;
      setFailedAction(null);
      setPendingAction(action);
      try {
        if (await operation()) onExported?.();
      } catch {
        setFailedAction(action);
      }
      setPendingAction(null);
      setProgress(null);
    },
  );

  // Leaving the screen cancels a long job, so that no system dialog opens over another screen.
  async function openPrintDialog(job: PrintJob) {
    const printDocument = await renderLabelDocument(job, setProgress);
    if (!navigation.isFocused()) return false;
    const { isCancelled } = await printer.openPrintDialog(printDocument);
    return !isCancelled;
  }

  async function shareFile(uri: string, extension: keyof typeof MIME_TYPES) {
    if (!navigation.isFocused()) return false;
    const namedUri = await fileStorage.renameTemporaryFile(uri, createFileName(title, extension));
    await fileSharer.shareFile(namedUri, { mimeType: MIME_TYPES[extension], dialogTitle: title });
    return true;
  }

  async function sharePdf(job: PrintJob) {
    const printDocument = await renderLabelDocument(job, setProgress);
    return shareFile(await printer.createPdf(printDocument), 'pdf');
  }

  async function sharePng(viewRef: RefObject<View | null>) {
    if (!viewRef.current) return false;
    return shareFile(await viewCapturer.capturePng(viewRef.current), 'png');
  }

  return {
    pendingAction,
    failedAction,
    progress,
    printLabels: (job: PrintJob) => runAction('print', () => openPrintDialog(job)),
    exportPdf: (job: PrintJob) => runAction('pdf', () => sharePdf(job)),
    exportPng: (viewRef: RefObject<View | null>) => runAction('png', () => sharePng(viewRef)),
  };
}
