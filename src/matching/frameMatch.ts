import type { Candidate } from './candidates';
import { matchQueryHashes, type LabelIndex } from './labelIndex';
import { generateQueryHashesByTurn, type GrayscaleFrame } from './visualHash';

/** A match found after turning the frame by `turnCount` quarter turns. */
interface TurnedMatch {
  turnCount: number;
  candidate: Candidate;
}

export interface FrameMatch {
  /** The visual candidates that count, unranked. */
  candidates: Candidate[];
  /** Every match, counted or not, for the next frame to agree with. */
  turnedMatches: TurnedMatch[];
}

/**
 * Matches one frame of the camera loop; `previousMatch` is the result for the frame before it.
 * Trying quarter turns multiplies false positives, so a turned match counts only when the previous
 * frame found the same box at the same turn.
 */
export function matchCameraFrame(
  index: LabelIndex,
  frame: GrayscaleFrame,
  previousMatch: FrameMatch | null,
): FrameMatch {
  const previousMatches = previousMatch?.turnedMatches ?? [];
  const isConfirmed = ({ turnCount, candidate }: TurnedMatch) =>
    turnCount === 0 ||
    previousMatches.some(
      (previous) =>
        previous.turnCount === turnCount && previous.candidate.boxId === candidate.boxId,
    );
  const turnedMatches = findTurnedMatches(index, frame);
  const candidates = turnedMatches.filter(isConfirmed).map(({ candidate }) => candidate);
  return { candidates, turnedMatches };
}

/** Matches a library photo. No second frame can confirm a turned match, so it counts at once. */
export function matchPhotoFrame(index: LabelIndex, frame: GrayscaleFrame): Candidate[] {
  return findTurnedMatches(index, frame).map(({ candidate }) => candidate);
}

/** Returns the upright matches or, if there are none, those of the other three orientations. */
function findTurnedMatches(index: LabelIndex, frame: GrayscaleFrame): TurnedMatch[] {
  if (index.visualLabels.length === 0) return [];
  const matches: TurnedMatch[] = [];
  let turnCount = 0;
  for (const queryHashes of generateQueryHashesByTurn(frame)) {
    for (const candidate of matchQueryHashes(index, queryHashes)) {
      matches.push({ turnCount, candidate });
    }
    if (turnCount === 0 && matches.length > 0) break;
    turnCount++;
  }
  return matches;
}
