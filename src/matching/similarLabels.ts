import { compareCandidates } from './candidates';
import {
  matchQueryHashes,
  matchRecognizedLines,
  type LabelIndex,
  type MatchableLabel,
} from './labelIndex';

interface SimilarLabel {
  boxId: string;
  /** True for the same hash or the same normalised text. */
  isIdentical: boolean;
}

/** Returns every other box that qualifies in a scan of `label`, closest first. */
export function findSimilarLabels(index: LabelIndex, label: MatchableLabel): SimilarLabel[] {
  const { visualHash, normalizedText } = label;
  const candidates = [
    ...matchQueryHashes(index, visualHash ? [visualHash] : []),
    ...matchRecognizedLines(index, normalizedText ? [normalizedText] : []),
  ].filter(({ boxId }) => boxId !== label.boxId);

  // "KITCHEN" scores 1 within "KITCHEN 2", so the lengths must agree as well.
  const labelLength = [...(normalizedText ?? '')].length;
  return candidates.sort(compareCandidates).map(({ boxId, score, textLength }) => ({
    boxId,
    isIdentical: score === 1 && textLength === labelLength,
  }));
}
