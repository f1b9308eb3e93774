import { RECOGNITION_TIMEOUT_MS } from '../config/scanning';
import type { AppServices } from '../services/appServices';
import type { Frame } from '../services/frameExtractor';
import { runWithTimeout } from '../utils/runWithTimeout';

export type RecognitionServices = Pick<
  AppServices,
  'fileStorage' | 'qrCodeReader' | 'textRecognizer'
>;

/** A recogniser that fails or times out returns nothing, so the other label methods keep working. */
function awaitRecognizer(pendingResults: Promise<string[]>): Promise<string[]> {
  return runWithTimeout(() => pendingResults, RECOGNITION_TIMEOUT_MS).catch(() => []);
}

export function readQrPayloads({ qrCodeReader }: RecognitionServices, frame: Frame) {
  return awaitRecognizer(qrCodeReader.readPayloads(frame.imageUri));
}

/** Deletes the frame's image once both recognisers have settled, even after their timeout. */
export async function recognizeAndDeleteImage(
  { fileStorage, qrCodeReader, textRecognizer }: RecognitionServices,
  { imageUri }: Frame,
) {
  const pendingResults = [
    qrCodeReader.readPayloads(imageUri),
    textRecognizer.recognizeLines(imageUri),
  ];
  Promise.allSettled(pendingResults)
    .then(() => fileStorage.deleteTemporaryFile(imageUri))
    // The system clears the cache directory if deletion fails.
    .catch(() => {});
  const [qrPayloads, recognizedLines] = await Promise.all(pendingResults.map(awaitRecognizer));
  return { qrPayloads, recognizedLines };
}
