import {
  createLabelIndex,
  matchQrPayload,
  matchQueryHashes,
  matchRecognizedLines,
} from './labelIndex';

const HASH = 'ffff0000ffff0000';
const labels = [
  { boxId: 'plates', visualHash: null, normalizedText: 'KITCHEN 2' },
  { boxId: 'pans', visualHash: null, normalizedText: 'KITCHEN 3' },
  { boxId: 'coats', visualHash: null, normalizedText: 'WINTER COATS AND SCARVES' },
  { boxId: 'toys', visualHash: HASH, normalizedText: null },
  { boxId: 'games', visualHash: HASH, normalizedText: null },
  { boxId: 'books', visualHash: '0000ffff0000ffff', normalizedText: null },
];
const index = createLabelIndex(['unlabelled', ...labels.map(({ boxId }) => boxId)], labels);

test.each(['plates', 'unlabelled'])('finds the live box %s by QR whatever its label', (boxId) => {
  expect(matchQrPayload(index, `box:${boxId}`)).toMatchObject({
    status: 'matched',
    candidate: { boxId, method: 'qr', score: 1 },
  });
});

test('reports an unknown box id as unregistered', () => {
  expect(matchQrPayload(index, 'box:deleted')).toEqual({ status: 'unregistered' });
});

test('reports a QR code without the prefix as foreign', () => {
  expect(matchQrPayload(index, 'https://example.com/parcel')).toEqual({ status: 'foreign' });
});

test('returns every text label that qualifies', () => {
  expect(matchRecognizedLines(index, ['FRAGILE', 'kitchen 2'])).toEqual([
    { boxId: 'plates', method: 'text', score: 1, textLength: 9, labelValue: 'KITCHEN 2' },
    { boxId: 'pans', method: 'text', score: 1 - 1 / 9, textLength: 9, labelValue: 'KITCHEN 3' },
  ]);
});

test('returns both boxes that share a hash', () => {
  expect(matchQueryHashes(index, ['ffff0000ffff0001'])).toMatchObject([
    { boxId: 'toys', method: 'visual', score: 63 / 64 },
    { boxId: 'games', method: 'visual', score: 63 / 64 },
  ]);
});

test('matches nothing in an empty index', () => {
  const emptyIndex = createLabelIndex([], []);
  expect(matchRecognizedLines(emptyIndex, ['KITCHEN 2'])).toEqual([]);
  expect(matchQueryHashes(emptyIndex, [HASH])).toEqual([]);
});
