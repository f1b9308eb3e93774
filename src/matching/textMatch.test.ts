import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { normalizeLabelText, scoreTextMatch } from './textMatch';

describe('normalizeLabelText', () => {
  test.each([
    ['  kitchen \n\t2 ', 'KITCHEN 2'],
    ['Kid’s toys - #3!', 'KIDS TOYS 3'],
    ['e\u0301tage\u0300re', 'ÉTAGÈRE'],
    ['étagère', 'ÉTAGÈRE'],
    ['Straße', 'STRASSE'],
    ['冬季、衣服。', '冬季衣服'],
    ['किताबें', 'किताबें'],
    ['?! ❤️ 📦', ''],
  ])('converts %j to %j', (text, expectedText) => {
    expect(normalizeLabelText(text)).toBe(expectedText);
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }).map(normalizeLabelText), (text) => {
        expect(normalizeLabelText(text)).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe('scoreTextMatch', () => {
  test.each([
    ['among other print', ['FRAGILE', 'Kitchen 2', 'THIS SIDE UP']],
    ['inside a line', ['FRAGILE KITCHEN 2 HEAVY']],
    ['across lines', ['KITCHEN', '---', '2']],
  ])('finds the label %s', (_, lines) => {
    expect(scoreTextMatch(lines, 'KITCHEN 2')).toBe(1);
  });

  test('scores a misread as 1 - distance / longer length', () => {
    expect(scoreTextMatch(['KITCHN 2'], 'KITCHEN 2')).toBeCloseTo(8 / 9);
  });

  test.each([
    ['TOYZ', 'TOYS'],
    ['TOY', 'TOYS'],
    ['TOYS', 'TOY'],
    ['TOZZ BOX', 'TOYS BOX'],
  ])('accepts %s for %s at exactly 0.75', (line, label) => {
    expect(scoreTextMatch([line], label)).toBe(0.75);
  });

  test('rejects a similarity of 14 / 19, just under 0.75', () => {
    expect(scoreTextMatch(['CHRISTMAS ORNAXXXXX'], 'CHRISTMAS ORNAMENTS')).toBe(0);
  });

  test.each(['2', 'UP'])('matches the short label %s only as a whole line', (label) => {
    expect(scoreTextMatch(['THIS SIDE UP 2 OF 5'], label)).toBe(0);
    expect(scoreTextMatch(['FRAGILE', `${label}.`], label)).toBe(1);
  });

  test('matches two Chinese characters as a word', () => {
    expect(scoreTextMatch(['冬季 衣服'], '衣服')).toBe(1);
  });

  test('counts a surrogate pair as one character', () => {
    expect(scoreTextMatch(['𠀀𠀁𠀂𠀃'], '𠀀𠀁𠀂𠀄')).toBe(0.75);
  });

  test('matches nothing with an empty label', () => {
    expect(scoreTextMatch(['', '?!', 'KITCHEN'], '')).toBe(0);
  });

  test('agrees with comparing every run of words', () => {
    const word = fc.stringMatching(/^[ABR2]{3,5}$/);
    const label = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
    fc.assert(
      fc.property(fc.array(word), label, (words, labelText) => {
        const similarities = words
          .flatMap((_, end) =>
            words.slice(0, end + 1).map((_, start) => words.slice(start, end + 1).join(' ')),
          )
          .map((run) => 1 - distance(run, labelText) / Math.max(run.length, labelText.length))
          .filter((similarity) => similarity >= 0.75);
        expect(scoreTextMatch(words, labelText)).toBe(Math.max(0, ...similarities));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
