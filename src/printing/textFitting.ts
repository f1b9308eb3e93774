import type { Size } from '../types/size';
import { estimateWidthEm, splitGraphemes } from './textMetrics';

export const LINE_HEIGHT_EM = 1.2;

const SHRINK_FACTOR = 0.95;
const MIN_SINGLE_LINE_SCALE = 0.75;
const MIN_WHOLE_WORD_SCALE = 0.4;
const ROUNDING_MARGIN_EM = 0.001;
const ELLIPSIS = '…';
/** A line may end after a space, a hyphen or a Chinese or Japanese character. */
const BREAK_OPPORTUNITY_PATTERN = /[ \u3000-\u9fff-]/;

export interface TextBlock {
  lines: string[];
  fontSize: number;
}

interface TextRun {
  text: string;
  widthEm: number;
}

interface Word extends TextRun {
  graphemes: TextRun[];
}

export function getBlockHeight({ lines, fontSize }: TextBlock): number {
  return lines.length * fontSize * LINE_HEIGHT_EM;
}

/** Wraps all of `text` at a font size, up to `maxFontSize`, at which it fits in `bounds`. */
export function fitText(text: string, bounds: Size, maxFontSize: number): TextBlock {
  const words = splitWords(text);
  let fontSize = selectInitialFontSize(words, bounds.width, maxFontSize);
  for (;;) {
    const block = { lines: wrapWords(words, bounds.width / fontSize), fontSize };
    if (getBlockHeight(block) <= bounds.height) return block;
    fontSize *= SHRINK_FACTOR;
  }
}

/** Prefers a single line, then whole words, as long as either needs only a moderate reduction. */
function selectInitialFontSize(words: Word[], lineWidth: number, maxFontSize: number): number {
  const getFittingSize = (widthsEm: number[]) =>
    Math.min(maxFontSize, lineWidth / (Math.max(0, ...widthsEm) + ROUNDING_MARGIN_EM));

  const singleLineSize = getFittingSize([words.reduce((sum, word) => sum + word.widthEm, 0)]);
  if (singleLineSize >= MIN_SINGLE_LINE_SCALE * maxFontSize) return singleLineSize;

  const wholeWordSize = getFittingSize(words.map(getVisibleWidthEm));
  if (wholeWordSize >= MIN_WHOLE_WORD_SCALE * maxFontSize) return wholeWordSize;

  return getFittingSize(words.flatMap((word) => word.graphemes).map(getVisibleWidthEm));
}

/** Wraps the start of `text` at `fontSize`, with an ellipsis if the rest exceeds `bounds`. */
export function truncateText(text: string, bounds: Size, fontSize: number): TextBlock {
  const maxLineCount = Math.max(0, Math.floor(bounds.height / (fontSize * LINE_HEIGHT_EM)));
  const lineWidthEm = bounds.width / fontSize - estimateWidthEm(ELLIPSIS);
  // One line more than fits is enough to tell that the text continues.
  const words = splitWords(text, (maxLineCount + 1) * (bounds.width / fontSize));
  const allLines = wrapWords(words, lineWidthEm);

  const lines = allLines.slice(0, maxLineCount).map((line, lineIndex) => {
    const isTruncated = lineIndex === maxLineCount - 1 && allLines.length > maxLineCount;
    return isTruncated ? line.replace(/[ .,;:·]+$/, '') + ELLIPSIS : line;
  });
  return { lines, fontSize };
}

/** Splits at break opportunities, up to `maxTotalWidthEm`. A word keeps its trailing space. */
function splitWords(text: string, maxTotalWidthEm = Infinity): Word[] {
  const words: Word[] = [];
  let word: Word | null = null;
  let totalWidthEm = 0;

  for (const grapheme of splitGraphemes(text.replace(/[\s\p{Cc}]+/gu, ' ').trim())) {
    if (totalWidthEm > maxTotalWidthEm) break;
    if (word === null) {
      word = { text: '', widthEm: 0, graphemes: [] };
      words.push(word);
    }
    const widthEm = estimateWidthEm(grapheme);
    word.graphemes.push({ text: grapheme, widthEm });
    word.text += grapheme;
    word.widthEm += widthEm;
    totalWidthEm += widthEm;
    if (BREAK_OPPORTUNITY_PATTERN.test(grapheme)) word = null;
  }
  return words;
}

function wrapWords(words: Word[], lineWidthEm: number): string[] {
  const runs = words.flatMap((word) =>
    getVisibleWidthEm(word) > lineWidthEm ? word.graphemes : [word],
  );

  const lines: TextRun[] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    if (line && line.widthEm + getVisibleWidthEm(run) <= lineWidthEm) {
      line.text += run.text;
      line.widthEm += run.widthEm;
    } else if (run.text !== ' ') {
      lines.push({ text: run.text, widthEm: run.widthEm });
    }
  }
  return lines.map((line) => line.text.trimEnd());
}

const SPACE_WIDTH_EM = estimateWidthEm(' ');

function getVisibleWidthEm({ text, widthEm }: TextRun): number {
  return text.endsWith(' ') ? widthEm - SPACE_WIDTH_EM : widthEm;
}
