import { useState } from 'react';
import { CsvFileError, type FileProblem } from '../../csv/errors';
import { readDocument, type CsvDocument } from '../../csv/readDocument';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../services/ServicesProvider';
import type { Progress } from '../../utils/runInBatches';

export type DocumentProblem = FileProblem | { code: 'unreadable' };

type DocumentState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; progress: Progress | null }
  | { status: 'failed'; fileName: string | undefined; problem: DocumentProblem }
  | { status: 'parsed'; csvDocument: CsvDocument };

/** Picks and parses a file. A cancelled pick leaves the state unchanged. */
export function useCsvDocument() {
  const { documentPicker, fileStorage } = useServices();
  const [state, setState] = useState<DocumentState>({ status: 'idle' });

  const chooseFile = useExclusiveAction(async () => {
    let fileName: string | undefined;
    try {
      const pickedDocument = await documentPicker.pickDocument();
      if (!pickedDocument) return;
      fileName = pickedDocument.fileName;
      const showProgress = (progress: Progress | null) =>
        setState({ status: 'reading', fileName: pickedDocument.fileName, progress });
      showProgress(null);
      const csvDocument = await readDocument(fileStorage, pickedDocument, showProgress);
      setState({ status: 'parsed', csvDocument });
    } catch (error) {
      const problem: DocumentProblem =
        error instanceof CsvFileError ? error.problem : { code: 'unreadable' };
      setState({ status: 'failed', fileName, problem });
    }
  });

  return { state, chooseFile };
}
