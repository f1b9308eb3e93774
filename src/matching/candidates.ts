import type { LabelMethod } from '../types/records';

const MAX_CANDIDATE_COUNT = 10;

export interface Candidate {
  boxId: string;
  method: LabelMethod;
  /** From 0 to 1. A QR match scores 1. */
  score: number;
  /** The length of the matched label text, which breaks ties; 0 for the other methods. */
  textLength: number;
  /** The stored hash or normalised text that matched; null for a QR code. */
  labelValue: string | null;
}

/**
 * Merges `candidates` from any methods and frames into the list to show: each box once, under its
 * best match; QR first, then by score, then the longer text label; MAX_CANDIDATE_COUNT at most.
 */
export function rankCandidates(candidates: Candidate[]): Candidate[] {
  const bestByBoxId = new Map<string, Candidate>();
  for (const candidate of [...candidates].sort(compareCandidates)) {
    if (!bestByBoxId.has(candidate.boxId)) bestByBoxId.set(candidate.boxId, candidate);
  }
  return [...bestByBoxId.values()].slice(0, MAX_CANDIDATE_COUNT);
}

export function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(second.method === 'qr') - Number(first.method === 'qr') ||
    second.score - first.score ||
    second.textLength - first.textLength
  );
}
