import type { LabelReference } from '../types/records';
import type { Candidate } from './candidates';
import { parseQrPayload } from './qrPayload';
import { createTextPattern, createTextQuery, scoreTextQuery, type TextPattern } from './textMatch';
import { parseHash, scoreVisualMatch, type ParsedHash } from './visualMatch';

/** The fields of a LabelReference that matching reads. */
export type MatchableLabel = Pick<LabelReference, 'boxId' | 'visualHash' | 'normalizedText'>;

/** The labels on this device, parsed once so that each frame only compares. */
export interface LabelIndex {
  liveBoxIds: Set<string>;
  labelValueByBoxId: Map<string, string>;
  visualLabels: { boxId: string; labelValue: string; hash: ParsedHash }[];
  textLabels: { boxId: string; labelValue: string; pattern: TextPattern }[];
  maxTextLength: number;
}

export type QrMatch =
  | { status: 'matched'; candidate: Candidate }
  /** A `box:` payload for a box that is unknown or deleted. */
  | { status: 'unregistered' }
  /** Any other payload, such as a courier's. */
  | { status: 'foreign' };

/** `liveBoxIds` lists every live box, labelled or not: a QR code matches after a relabelling. */
export function createLabelIndex(liveBoxIds: string[], labels: MatchableLabel[]): LabelIndex {
  const visualLabels = labels.flatMap(({ boxId, visualHash }) =>
    visualHash ? [{ boxId, labelValue: visualHash, hash: parseHash(visualHash) }] : [],
  );
  const textLabels = labels.flatMap(({ boxId, normalizedText }) =>
    normalizedText
      ? [{ boxId, labelValue: normalizedText, pattern: createTextPattern(normalizedText) }]
      : [],
  );
  const maxTextLength = textLabels.reduce(
    (max, { pattern }) => Math.max(max, pattern.text.length),
    0,
  );
  const labelValueByBoxId = new Map(
    [...visualLabels, ...textLabels].map(({ boxId, labelValue }) => [boxId, labelValue]),
  );
  return {
    liveBoxIds: new Set(liveBoxIds),
    labelValueByBoxId,
    visualLabels,
    textLabels,
    maxTextLength,
  };
}

/** Returns false once the box is deleted, or the text or visual label that matched is replaced. */
export function isCandidateCurrent(index: LabelIndex, candidate: Candidate): boolean {
  if (candidate.method === 'qr') return index.liveBoxIds.has(candidate.boxId);
  return index.labelValueByBoxId.get(candidate.boxId) === candidate.labelValue;
}

export function matchQrPayload(index: LabelIndex, payload: string): QrMatch {
  const boxId = parseQrPayload(payload);
  if (boxId === null) return { status: 'foreign' };
  if (!index.liveBoxIds.has(boxId)) return { status: 'unregistered' };
  return {
    status: 'matched',
    candidate: { boxId, method: 'qr', score: 1, textLength: 0, labelValue: null },
  };
}

/** Returns every box whose text label qualifies, unranked. */
export function matchRecognizedLines(index: LabelIndex, recognizedLines: string[]): Candidate[] {
  const query = createTextQuery(recognizedLines, index.maxTextLength);
  const candidates: Candidate[] = [];
  for (const { boxId, labelValue, pattern } of index.textLabels) {
    const score = scoreTextQuery(query, pattern);
    if (score > 0)
      candidates.push({
        boxId,
        method: 'text',
        score,
        textLength: pattern.text.length,
        labelValue,
      });
  }
  return candidates;
}

/** Returns every box whose visual label qualifies, unranked. */
export function matchQueryHashes(index: LabelIndex, queryHashes: string[]): Candidate[] {
  const parsedHashes = queryHashes.map(parseHash);
  const candidates: Candidate[] = [];
  for (const { boxId, labelValue, hash } of index.visualLabels) {
    const score = scoreVisualMatch(parsedHashes, hash);
    if (score > 0) candidates.push({ boxId, method: 'visual', score, textLength: 0, labelValue });
  }
  return candidates;
}
