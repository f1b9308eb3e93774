import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { TextRecognizer } from '../../src/services/textRecognizer';

/** Tesseract reads texture and drawings as characters, at a confidence (0 to 100) below this. */
const MIN_LINE_CONFIDENCE = 60;

async function startWorker(): Promise<Worker> {
  const vendorUrl = `${window.location.origin}/vendor`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${vendorUrl}/worker.min.js`,
    corePath: vendorUrl,
    langPath: vendorUrl,
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
  return worker;
}

/** Replaces ML Kit with tesseract.js, which loads on first use. */
export function createBrowserTextRecognizer(): TextRecognizer {
  let workerPromise: Promise<Worker> | undefined;

  return {
    async recognizeLines(imageUri) {
      const worker = await (workerPromise ??= startWorker());
      const { data } = await worker.recognize(imageUri, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
        .map((line) => line.text.trim());
    },
  };
}
