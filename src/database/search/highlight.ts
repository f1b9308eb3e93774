import { foldText } from './foldText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const NON_ASCII_CHARACTER = /\P{ASCII}/gu;
const COMBINING_MARK = /\p{M}/u;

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

/** Moves `foldedMarks` to the offsets of `text`: folding changes lengths ("ß" becomes "ss"). */
function unfoldMarks(text: string, foldedMarks: Uint8Array): Uint8Array {
  const marks = new Uint8Array(text.length);
  let offset = 0;
  let foldedOffset = 0;
  for (const { 0: character, index } of text.matchAll(NON_ASCII_CHARACTER)) {
    const foldedIndex = foldedOffset + index - offset;
    marks.set(foldedMarks.subarray(foldedOffset, foldedIndex), offset);
    offset = index + character.length;
    foldedOffset = foldedIndex + foldText(character).length;

    const extendsPrevious = foldedOffset === foldedIndex || COMBINING_MARK.test(character);
    const isMatch = extendsPrevious
      ? marks[index - 1] === 1
      : foldedMarks.subarray(foldedIndex, foldedOffset).includes(1);
    marks.fill(Number(isMatch), index, offset);
  }
  marks.set(foldedMarks.subarray(foldedOffset), offset);
  return marks;
}

/** Splits `text` into alternating segments that do and do not match one of `foldedTerms`. */
export function highlightTerms(text: string, foldedTerms: string[]): TextSegment[] {
  const marks = unfoldMarks(text, markMatches(foldText(text), foldedTerms));
  const segments: TextSegment[] = [];
  let start = 0;
  while (start < text.length) {
    const isMatch = marks[start] === 1;
    const changeIndex = marks.indexOf(isMatch ? 0 : 1, start);
    const end = changeIndex === -1 ? text.length : changeIndex;
    segments.push({ text: text.slice(start, end), isMatch });
    start = end;
  }
  return segments;
}

export function hasMatch(segments: TextSegment[]): boolean {
  return segments.some((segment) => segment.isMatch);
}
