/** iOS resolves this list to Helvetica and Android to Roboto. */
export const LABEL_FONT_FAMILY = 'Helvetica, Arial, Roboto, sans-serif';

/**
 * Upper bounds of advance widths in LABEL_FONT_FAMILY's bold weights and the system fallback
 * fonts; the first matching pattern applies. Android's print WebView runs no script, so the
 * document cannot measure its own text.
 */
const WIDTH_CLASSES: [pattern: RegExp, widthEm: number][] = [
  [/[ .,'’|ijlI]/, 0.3],
  [/[acekszvxyJ\d]/, 0.58],
  [/[bdghnopquFLTZ?ß]/, 0.62],
  [/[frt!:;·()[\]{}/-]/, 0.4],
  [/[EPSVXY]/, 0.68],
  [/[GOQw]/, 0.79],
  [/[Mm%]/, 0.9],
  [/[W@]/, 0.98],
  [/[!-~]/, 0.73],
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1.02],
  [/[а-ез-лн-ух-чьэяα-ορ-υχ]/, 0.7],
  // Latin, Greek, Cyrillic, Hebrew, Devanagari, Thai and common punctuation.
  [/[\u00a0-\u017f\u0370-\u045f\u0590-\u05ff\u0900-\u097f\u0e00-\u0e7f\u2010-\u2030]/, 1.1],
  // Ligatures and signs that are several letters wide: Arabic, Javanese, dashes and cuneiform.
  [/[\ufdfd\ua9c1-\ua9c5\u2e3a\u2e3b\u{12000}-\u{1254f}]/u, 11],
  // Tamil to Sinhala, and Myanmar.
  [/[\u0b80-\u0dff\u1000-\u109f]/, 2],
];

/** Emoji, Arabic and every other script. */
const DEFAULT_WIDTH_EM = 1.4;

/** A flag, or a code point with its marks, skin tones, tags and zero-width-joined successors. */
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d.)*/gu;

/** Splits single-line text into grapheme clusters. Hermes has no Intl.Segmenter. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** Returns an upper bound of the printed width of text, in multiples of the font size. */
export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const codePoint of text) {
    const character = removeLatinAccent(codePoint);
    widthEm += WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
  }
  return widthEm;
}

/** An accented Latin-1 letter is as wide as its base letter. */
function removeLatinAccent(codePoint: string): string {
  return /[À-ÿ]/.test(codePoint) ? codePoint.normalize('NFD').charAt(0) : codePoint;
}
