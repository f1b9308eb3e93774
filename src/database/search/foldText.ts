const ASCII_TEXT = /^[\t\n\r -~]*$/;

// Optional accents and vowel points of Latin, Greek, Cyrillic, Hebrew and Arabic, invisible format
// characters and variation selectors. Other marks, such as Devanagari vowels, change the spelling.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf\u05c1\u05c2]|[\u064b-\u065f]|\u0670|\u0640|\p{Cf}|[\ufe00-\ufe0f]/gu;

/** Characters that Unicode decomposition does not reduce to what users type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '⁄': '/',
  '×': 'x',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Removes differences of case, accents, width and typographic punctuation, since SQLite folds
 * only ASCII. The result is stored, so a change here needs a migration that recomputes it.
 */
export function foldText(text: string): string {
  if (ASCII_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}
