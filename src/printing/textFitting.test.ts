import { fitText, truncateText } from './textFitting';

describe('fitText', () => {
  it('keeps the maximum font size for short text', () => {
    expect(fitText('Toys', { width: 100, height: 40 }, 20)).toEqual({
      lines: ['Toys'],
      fontSize: 20,
    });
  });

  it('shrinks a little to avoid a second line', () => {
    expect(fitText('KITCHEN 2', { width: 100, height: 100 }, 20).lines).toEqual(['KITCHEN 2']);
  });

  it('shrinks to keep a long word whole', () => {
    const { lines } = fitText('Alte Weihnachtsdekoration', { width: 120, height: 100 }, 20);

    expect(lines).toEqual(['Alte', 'Weihnachtsdekoration']);
  });

  it('wraps Chinese between characters', () => {
    const block = fitText('冬季衣服和鞋子', { width: 90, height: 100 }, 20);

    expect(block).toEqual({ lines: ['冬季衣服', '和鞋子'], fontSize: 20 });
  });

  it.each(['👨‍👩‍👧', '🇩🇪', '👍🏽', 'e\u0301'])('never splits the grapheme %s', (grapheme) => {
    const { lines } = fitText(grapheme.repeat(40), { width: 70, height: 100 }, 20);

    expect(lines.length).toBeGreaterThan(1);
    expect(lines.map((line) => line.replaceAll(grapheme, '')).join('')).toBe('');
  });

  it('treats line breaks and control characters as spaces', () => {
    expect(fitText('A\r\nB\u0000C', { width: 200, height: 40 }, 20).lines).toEqual(['A B C']);
  });
});

describe('truncateText', () => {
  const bounds = { width: 90, height: 25 };

  it('adds no ellipsis to text that fits', () => {
    expect(truncateText('Tent, stove', bounds, 10).lines).toEqual(['Tent, stove']);
  });

  it('ends the last line with an ellipsis in place of its punctuation', () => {
    const { lines } = truncateText('Tent, stove, sleeping bags, lantern, pegs', bounds, 10);

    expect(lines).toEqual(['Tent, stove,', 'sleeping bags…']);
  });

  it('returns no line when none fits', () => {
    expect(truncateText('Tent', { width: 80, height: 5 }, 10).lines).toEqual([]);
  });
});
