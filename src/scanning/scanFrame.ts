import type { Candidate } from '../matching/candidates';
import { decodePngFrame } from '../matching/decodeFrame';
import { matchQrPayload, matchRecognizedLines, type LabelIndex } from '../matching/labelIndex';
import type { GrayscaleFrame } from '../matching/visualHash';
import type { Frame } from '../services/frameExtractor';
import { recognizeAndDeleteImage, type RecognitionServices } from './recognition';

export interface ScanResult {
  candidates: Candidate[];
  recognizedLines: string[];
  /** True if a QR code in the frame names an unknown or deleted box. */
  hasUnregisteredCode: boolean;
}

export const EMPTY_SCAN_RESULT: ScanResult = {
  candidates: [],
  recognizedLines: [],
  hasUnregisteredCode: false,
};

type ShapeMatcher = (labelIndex: LabelIndex, frame: GrayscaleFrame) => Candidate[];

/**
 * Matches `frame` by all three methods and deletes its image. A camera still needs its own QR
 * decoding: Android's live scanner reports one code per video frame, which may be a neighbour's.
 */
export async function scanFrame(
  services: RecognitionServices,
  labelIndex: LabelIndex,
  frame: Frame,
  matchShape: ShapeMatcher,
): Promise<ScanResult> {
  // The recognisers run on native threads while this thread computes the hashes.
  const pendingRecognition = recognizeAndDeleteImage(services, frame);
  let visualCandidates: Candidate[] = [];
  try {
    visualCandidates = matchShape(labelIndex, decodePngFrame(frame.pngBase64));
  } catch {
    // The frame's text and QR codes can still match.
  }
  const { qrPayloads, recognizedLines } = await pendingRecognition;
  const qrMatches = qrPayloads.map((payload) => matchQrPayload(labelIndex, payload));
  return {
    candidates: [
      ...qrMatches.flatMap((match) => (match.status === 'matched' ? [match.candidate] : [])),
      ...visualCandidates,
      ...matchRecognizedLines(labelIndex, recognizedLines),
    ],
    recognizedLines,
    hasUnregisteredCode: qrMatches.some((match) => match.status === 'unregistered'),
  };
}
