import { RECOGNITION_TIMEOUT_MS } from '../config/scanning';
import type { AppServices } from '../services/appServices';
import type { Frame } from '../services/frameExtractor';
import { runWithTimeout } from '../utils/runWithTimeout';

// A recogniser that fails or times out reads nothing, so the other label methods keep working.

export type RecognitionServices = Pick<
  AppServices,
  'fileStorage' | 'qrCodeReader' | 'textRecognizer'
>;

function runRecognizer(recognize: () => Promise<string[]>): Promise<string[]> {
  return runWithTimeout(recognize, RECOGNITION_TIMEOUT_MS).catch(() => []);
}

export function readQrPayloads({ qrCodeReader }: RecognitionServices, frame: Frame) {
  return runRecognizer(() => qrCodeReader.readPayloads(frame.imageUri));
}

/** Deletes the frame's image once the recogniser has settled, even if that follows the timeout. */
export function recognizeLinesAndDeleteImage(
  { textRecognizer, fileStorage }: RecognitionServices,
  frame: Frame,
) {
  return runRecognizer(async () => {
    try {
      return await textRecognizer.recognizeLines(frame.imageUri);
    } finally {
      await fileStorage.deleteTemporaryFile(frame.imageUri);
    }
  });
}
