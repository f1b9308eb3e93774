import { rankCandidates } from './candidates';

const createCandidate = (boxId, method, score, textLength = 0) => ({
  boxId,
  method,
  score,
  textLength,
});
const rankBoxIds = (candidates) => rankCandidates(candidates).map(({ boxId }) => boxId);

test('ranks QR first, then by score', () => {
  const candidates = [
    createCandidate('misread', 'text', 0.8, 9),
    createCandidate('exact', 'text', 1, 9),
    createCandidate('icon', 'visual', 0.9),
    createCandidate('code', 'qr', 1),
  ];
  expect(rankBoxIds(candidates)).toEqual(['code', 'exact', 'icon', 'misread']);
});

test('ranks the longer label first at equal score', () => {
  const candidates = [
    createCandidate('short', 'text', 1, 7),
    createCandidate('long', 'text', 1, 9),
  ];
  expect(rankBoxIds(candidates)).toEqual(['long', 'short']);
});

test('lists a box once, under its best method', () => {
  const qrCandidate = createCandidate('box', 'qr', 1);
  expect(rankCandidates([createCandidate('box', 'text', 1, 9), qrCandidate])).toEqual([
    qrCandidate,
  ]);
});

test('keeps the ten best boxes', () => {
  const candidates = Array.from({ length: 11 }, (_, index) =>
    createCandidate(`box-${index}`, 'visual', 0.85 + index / 100),
  );
  expect(rankCandidates(candidates)).toEqual(candidates.slice(1).reverse());
});
