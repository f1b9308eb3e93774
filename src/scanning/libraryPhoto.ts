import { decodePngFrame } from '../matching/decodeFrame';
import { matchPhotoFrame } from '../matching/frameMatch';
import { matchQrPayload, matchRecognizedLines, type LabelIndex } from '../matching/labelIndex';
import type { AppServices } from '../services/appServices';
import type { CropRect, Frame, Size } from '../services/frameExtractor';
import {
  readQrPayloads,
  recognizeLinesAndDeleteImage,
  type RecognitionServices,
} from './recognition';
import type { PhotoScanResult } from './scanSession';

type LibraryServices = Pick<AppServices, 'fileStorage' | 'frameExtractor' | 'photoPicker'>;

/** Returns a frame of the photo that the user picks, or null if they pick none. */
export async function pickLibraryFrame(
  { fileStorage, frameExtractor, photoPicker }: LibraryServices,
  getCropRect: (imageSize: Size) => CropRect,
): Promise<Frame | null> {
  const pickResult = await photoPicker.pickFromLibrary(1);
  if (pickResult.status !== 'picked') return null;
  const [photoUri] = pickResult.uris;
  try {
    return await frameExtractor.extractFrame(photoUri, getCropRect);
  } finally {
    await fileStorage.deleteTemporaryFile(photoUri);
  }
}

/** Matches `frame` by all three methods and deletes its image. */
export async function scanLibraryFrame(
  services: RecognitionServices,
  labelIndex: LabelIndex,
  frame: Frame,
): Promise<PhotoScanResult> {
  const payloads = await readQrPayloads(services, frame);
  const recognizedLines = await recognizeLinesAndDeleteImage(services, frame);
  const qrMatches = payloads.map((payload) => matchQrPayload(labelIndex, payload));
  return {
    candidates: [
      ...qrMatches.flatMap((match) => (match.status === 'matched' ? [match.candidate] : [])),
      ...matchPhotoFrame(labelIndex, decodePngFrame(frame.pngBase64)),
      ...matchRecognizedLines(labelIndex, recognizedLines),
    ],
    recognizedLines,
    hasUnregisteredCode: qrMatches.some((match) => match.status === 'unregistered'),
  };
}
