import { countBits } from './countBits';

const HASH_BIT_COUNT = 64;
export const MAX_HAMMING_DISTANCE = 10;

/** A 64-bit hash as two 32-bit integers, which compare much faster than hex strings. */
export interface ParsedHash {
  high: number;
  low: number;
}

export function parseHash(hash: string): ParsedHash {
  return { high: parseInt(hash.slice(0, 8), 16) | 0, low: parseInt(hash.slice(8), 16) | 0 };
}

/** Returns the number of bits in which two hashes differ. */
export function computeHammingDistance(first: ParsedHash, second: ParsedHash): number {
  return countBits(first.high ^ second.high) + countBits(first.low ^ second.low);
}

/**
 * Returns 1 - distance / 64 for the query hash nearest to `referenceHash`, or 0 if that distance
 * exceeds MAX_HAMMING_DISTANCE.
 */
export function scoreVisualMatch(queryHashes: ParsedHash[], referenceHash: ParsedHash): number {
  let minDistance = MAX_HAMMING_DISTANCE + 1;
  for (let index = 0; index < queryHashes.length; index++) {
    const queryHash = queryHashes[index];
    // The high half alone rules out nearly every unrelated hash.
    if (countBits(queryHash.high ^ referenceHash.high) >= minDistance) continue;
    minDistance = Math.min(minDistance, computeHammingDistance(queryHash, referenceHash));
  }
  return minDistance <= MAX_HAMMING_DISTANCE ? 1 - minDistance / HASH_BIT_COUNT : 0;
}
