import type { TextSegment } from './highlight';

// Lengths count code points.
const CONTEXT_LENGTH = 12;
const TRAILING_LENGTH = 80;
const MAX_SEGMENT_COUNT = 12;
/** Two matches, each with the text that follows it. */
const MAX_LEADING_SEGMENT_COUNT = 4;

/** Returns at most the first `maxLength` characters, without a partial word if there is a space. */
function takeStart(characters: string[], maxLength: number): string {
  const spaceIndex = characters.lastIndexOf(' ', maxLength);
  return characters.slice(0, spaceIndex === -1 ? maxLength : spaceIndex).join('');
}

/** Returns at most the last `maxLength` characters, without a partial word if there is a space. */
function takeEnd(characters: string[], maxLength: number): string {
  const spaceIndex = characters.indexOf(' ', -maxLength - 1);
  return characters.slice(spaceIndex === -1 ? -maxLength : spaceIndex + 1).join('');
}

function shortenContext(text: string, isFirst: boolean, isLast: boolean): string {
  const characters = [...text];
  if (isLast) {
    return characters.length > TRAILING_LENGTH
      ? `${takeStart(characters, TRAILING_LENGTH)}…`
      : text;
  }
  if (isFirst) {
    return characters.length > CONTEXT_LENGTH ? `…${takeEnd(characters, CONTEXT_LENGTH)}` : text;
  }
  return characters.length > 2 * CONTEXT_LENGTH
    ? `${takeStart(characters, CONTEXT_LENGTH)} … ${takeEnd(characters, CONTEXT_LENGTH)}`
    : text;
}

/** Joins the segments far before the longest match, so that a frequent short term cannot hide it. */
function joinLeadingSegments(segments: TextSegment[]): TextSegment[] {
  const matchLengths = segments.map(({ text, isMatch }) => (isMatch ? text.length : 0));
  const joinedCount = matchLengths.indexOf(Math.max(...matchLengths)) - MAX_LEADING_SEGMENT_COUNT;
  if (joinedCount <= 0) return segments;
  const texts = segments.slice(0, joinedCount).map((segment) => segment.text);
  return [{ text: texts.join(''), isMatch: false }, ...segments.slice(joinedCount)];
}

/** Shortens the text around the matches and joins its lines, so that they fit a result row. */
export function buildSnippet(allSegments: TextSegment[]): TextSegment[] {
  const segments = joinLeadingSegments(allSegments);
  return segments.slice(0, MAX_SEGMENT_COUNT).map((segment, index) => {
    if (segment.isMatch) return segment;
    const text = segment.text.replace(/\s+/g, ' ');
    return {
      text: shortenContext(text, index === 0, index === segments.length - 1),
      isMatch: false,
    };
  });
}
