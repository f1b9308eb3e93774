import { decodePngFrame } from '../matching/decodeFrame';
import { normalizeLabelText } from '../matching/textMatch';
import { findVisualReference, type VisualReference } from '../matching/visualHash';
import type { Frame } from '../services/frameExtractor';
import {
  readQrPayloads,
  recognizeLinesAndDeleteImage,
  type RecognitionServices,
} from './recognition';

export type RefusalReason = 'noShape' | 'hasQrCode' | 'noText';

export type LabelReading<Value> =
  { status: 'accepted'; value: Value } | { status: 'refused'; reason: RefusalReason };

export interface ReferencePhoto extends VisualReference {
  /** A temporary file that the receiver deletes. */
  imageUri: string;
}

/** Finds the shape to register in `frame`. The frame's image is deleted unless it is accepted. */
export async function readReferencePhoto(
  services: RecognitionServices,
  frame: Frame,
): Promise<LabelReading<ReferencePhoto>> {
  let reference: VisualReference | null = null;
  try {
    // All QR codes hash alike, so this label would match every one of them.
    const qrPayloads = await readQrPayloads(services, frame);
    if (qrPayloads.length > 0) return { status: 'refused', reason: 'hasQrCode' };
    reference = findVisualReference(decodePngFrame(frame.pngBase64), 'photo');
    if (!reference) return { status: 'refused', reason: 'noShape' };
    return { status: 'accepted', value: { ...reference, imageUri: frame.imageUri } };
  } finally {
    if (!reference) await services.fileStorage.deleteTemporaryFile(frame.imageUri);
  }
}

/** Reads the text of `frame` as one line and deletes the frame's image. */
export async function readLabelText(
  services: RecognitionServices,
  frame: Frame,
): Promise<LabelReading<string>> {
  const lines = await recognizeLinesAndDeleteImage(services, frame);
  const text = lines.filter((line) => normalizeLabelText(line) !== '').join(' ');
  return text ? { status: 'accepted', value: text } : { status: 'refused', reason: 'noText' };
}
