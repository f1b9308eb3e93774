import { foldText, isAsciiText } from './foldText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A base character with its combining marks, which must stay in one segment. */
const CHARACTER_CLUSTER = /\P{M}\p{M}*|\p{M}+/gu;

/** Returns 1 for each code unit of `foldedText` that lies in an occurrence of a term. */
function markMatches(foldedText: string, foldedTerms: string[]): Uint8Array {
  const marks = new Uint8Array(foldedText.length);
  for (const term of foldedTerms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      marks.fill(1, start, start + term.length);
      start = foldedText.indexOf(term, start + 1);
    }
  }
  return marks;
}

/** Splits `text` into alternating segments that do and do not match one of `foldedTerms`. */
export function highlightTerms(text: string, foldedTerms: string[]): TextSegment[] {
  const marks = markMatches(foldText(text), foldedTerms);
  if (!marks.includes(1)) return text === '' ? [] : [{ text, isMatch: false }];

  // Folding changes lengths ("ß" becomes "ss"), so offsets are mapped back cluster by cluster.
  const isAscii = isAsciiText(text);
  const segments: TextSegment[] = [];
  let foldedOffset = 0;
  for (const cluster of isAscii ? text : (text.match(CHARACTER_CLUSTER) ?? [])) {
    const foldedEnd = foldedOffset + (isAscii ? 1 : foldText(cluster).length);
    let isMatch = false;
    for (; foldedOffset < foldedEnd; foldedOffset++) isMatch ||= marks[foldedOffset] === 1;

    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
  }
  return segments;
}

export function hasMatch(segments: TextSegment[]): boolean {
  return segments.some((segment) => segment.isMatch);
}
