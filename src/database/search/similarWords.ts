import { distance } from 'fastest-levenshtein';

/** Numbers, codes and shorter terms are one edit away from too many unrelated words. */
const CORRECTABLE_TERM = /^\p{L}[\p{L}\p{M}'-]{3,}$/u;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_STEM_LENGTH = 5;
const MAX_SUFFIX_LENGTH = 2;
const MIN_WORD_LENGTH = 3;
const MAX_SIMILAR_WORD_COUNT = 8;

export function isCorrectableTerm(term: string): boolean {
  return CORRECTABLE_TERM.test(term);
}

function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

/** Ignores the ending of the longer word, so that "battery" is one edit from "batteries". */
function computeStemDistance(term: string, word: string): number {
  const [shorter, longer] = term.length <= word.length ? [term, word] : [word, term];
  if (longer.startsWith(shorter)) return 1;
  if (shorter.length < MIN_STEM_LENGTH) return distance(shorter, longer);
  return Math.min(
    distance(shorter, longer.slice(0, shorter.length - 1)),
    distance(shorter, longer.slice(0, shorter.length)),
    distance(shorter, longer.slice(0, shorter.length + 1)),
  );
}

/**
 * Returns the words of `vocabulary` that are fewest edits from `term`: one, or two for a long term.
 * Swapping adjacent letters is one edit. Words that contain `term` are exact matches and left out.
 */
export function findSimilarWords(term: string, vocabulary: string[]): string[] {
  if (!isCorrectableTerm(term)) return [];
  const transpositions = new Set(listTranspositions(term));
  let bestEditCount = term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  let similarWords: string[] = [];

  for (const word of vocabulary) {
    const isTooShort = word.length < Math.max(MIN_WORD_LENGTH, term.length - MAX_SUFFIX_LENGTH);
    if (isTooShort || word.includes(term)) continue;
    const editCount = transpositions.has(word.slice(0, term.length))
      ? 1
      : computeStemDistance(term, word);
    if (editCount < bestEditCount) {
      bestEditCount = editCount;
      similarWords = [];
    }
    if (editCount === bestEditCount) similarWords.push(word);
  }
  return similarWords
    .sort((left, right) => distance(term, left) - distance(term, right))
    .slice(0, MAX_SIMILAR_WORD_COUNT);
}
