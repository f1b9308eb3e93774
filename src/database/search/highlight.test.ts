import fc from 'fast-check';
import { foldText } from './foldText';
import { highlightTerms } from './highlight';
import { buildSnippet } from './snippet';

const formatSegments = (segments) =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

describe('highlightTerms', () => {
  it.each([
    ['every occurrence', 'Tent and tents', ['tent'], '[Tent] and [tent]s'],
    ['overlapping terms as one', 'Passports', ['pass', 'sport'], '[Passport]s'],
    ['a letter that folds to two', 'Große Straße 5', ['strasse'], 'Große [Straße] 5'],
    ['half of a ligature', 'ﬁle', ['ile'], '[ﬁle]'],
    ['a combining accent with its letter', 'cafe\u0301 cups', ['cafe'], '[cafe\u0301] cups'],
    ['a vowel sign with its consonant', 'किताब', ['क'], '[कि]ताब'],
    ['text after emoji', '🎄❄️ lights', ['light'], '🎄❄️ [light]s'],
    ['Hangul syllables', '겨울 옷 상자', [foldText('옷')], '겨울 [옷] 상자'],
  ])('marks %s', (_case, text, terms, expected) => {
    expect(formatSegments(highlightTerms(text, terms))).toBe(expected);
  });

  it('marks exactly the term, whatever text surrounds it', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, anyText, (before, after) => {
        const segments = highlightTerms(`${before} Passport ${after}`, ['passport']);
        expect(formatSegments(segments)).toBe(`${before} [Passport] ${after}`);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('buildSnippet', () => {
  it.each([
    ['keeps a short text', 'Old tent pegs', 'Old [tent] pegs'],
    ['joins lines', 'Stove\n\ntent', 'Stove [tent]'],
    ['starts at a word before the match', 'Two sleeping bags and a tent', '…bags and a [tent]'],
    [
      'cuts between code points without spaces',
      `${'🎄'.repeat(20)}tent`,
      `…${'🎄'.repeat(12)}[tent]`,
    ],
    [
      'shortens the gap between matches',
      `tent ${'peg '.repeat(50)}tent`,
      '[tent] peg peg peg … peg peg peg [tent]',
    ],
    ['shortens the end', `tent${' peg'.repeat(50)}`, `[tent]${' peg'.repeat(20)}…`],
  ])('%s', (_case, text, expected) => {
    expect(formatSegments(buildSnippet(highlightTerms(text, ['tent'])))).toBe(expected);
  });

  it('starts near the longest match when a short term matches all over the text', () => {
    const segments = highlightTerms(`${'cup '.repeat(20)}USB-C hub`, ['usb', 'c']);

    expect(formatSegments(buildSnippet(segments))).toBe('…cup cup cup [c]up [c]up [USB]-[C] hub');
  });
});
