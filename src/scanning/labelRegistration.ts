import { decodePngFrame } from '../matching/decodeFrame';
import { normalizeLabelText } from '../matching/textMatch';
import { findVisualReference, type VisualReference } from '../matching/visualHash';
import type { Frame } from '../services/frameExtractor';
import { readQrPayloads, recognizeAndDeleteImage, type RecognitionServices } from './recognition';

export interface ReferencePhoto extends VisualReference {
  kind: 'photo';
  /** A temporary file that the caller deletes. */
  imageUri: string;
}

export type CapturedLabel = ReferencePhoto | { kind: 'text'; text: string };
export type RefusalReason = 'noShape' | 'hasQrCode' | 'noText';
type RegistrationResult = CapturedLabel | { kind: 'refusal'; reason: RefusalReason };

/** Finds the shape to register in `frame`. The frame's image is deleted unless it is accepted. */
export async function readReferencePhoto(
  services: RecognitionServices,
  frame: Frame,
): Promise<RegistrationResult> {
  let reference: VisualReference | null = null;
  try {
    // All QR codes hash alike, so this label would match every one of them.
    const qrPayloads = await readQrPayloads(services, frame);
    if (qrPayloads.length > 0) return { kind: 'refusal', reason: 'hasQrCode' };
    reference = findVisualReference(decodePngFrame(frame.pngBase64), 'photo');
    if (!reference) return { kind: 'refusal', reason: 'noShape' };
    return { kind: 'photo', imageUri: frame.imageUri, ...reference };
  } finally {
    if (!reference) await services.fileStorage.deleteTemporaryFile(frame.imageUri);
  }
}

/** Reads the text of `frame` as one line and deletes the frame's image. */
export async function readLabelText(
  services: RecognitionServices,
  frame: Frame,
): Promise<RegistrationResult> {
  const { recognizedLines } = await recognizeAndDeleteImage(services, frame);
  const text = recognizedLines.filter((line) => normalizeLabelText(line) !== '').join(' ');
  return text ? { kind: 'text', text } : { kind: 'refusal', reason: 'noText' };
}
