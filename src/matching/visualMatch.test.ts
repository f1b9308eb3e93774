import fc from 'fast-check';
import { computeHammingDistance, parseHash, scoreVisualMatch } from './visualMatch';

const ZERO_HASH = parseHash('0000000000000000');

test.each([
  ['0000000000000000', 1],
  ['00000000000003ff', 1 - 10 / 64],
  ['ffc0000000000000', 1 - 10 / 64],
  ['f80000000000001f', 1 - 10 / 64],
])('accepts %s, at distance 10 or less', (hash, expectedScore) => {
  expect(scoreVisualMatch([parseHash(hash)], ZERO_HASH)).toBe(expectedScore);
});

test.each(['00000000000007ff', 'ffe0000000000000', 'f80000000000003f'])(
  'rejects %s, at distance 11',
  (hash) => {
    expect(scoreVisualMatch([parseHash(hash)], ZERO_HASH)).toBe(0);
  },
);

test('scores the nearest query hash', () => {
  const queryHashes = ['00000000000000ff', '3000000000000000', '000000000000000f'].map(parseHash);
  expect(scoreVisualMatch(queryHashes, ZERO_HASH)).toBe(1 - 2 / 64);
});

test('computes the same distance as 64-bit arithmetic', () => {
  const uint64 = fc.bigInt({ min: 0n, max: 0xffffffffffffffffn });
  const convertToHash = (value) => parseHash(value.toString(16).padStart(16, '0'));
  fc.assert(
    fc.property(uint64, uint64, (first, second) => {
      const expectedDistance = (first ^ second).toString(2).replaceAll('0', '').length;
      expect(computeHammingDistance(convertToHash(first), convertToHash(second))).toBe(
        expectedDistance,
      );
    }),
    { seed: 1 },
  );
});
