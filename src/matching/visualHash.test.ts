import { toDataURL } from 'qrcode';
import { CARDBOARD, drawFrame, LETTER_F, PAPER } from '../../test/support/grayscaleFrames';
import { decodePngFrame } from './decodeFrame';
import { computeQueryHashes, computeReferenceHash, findVisualReference } from './visualHash';
import { parseHash, scoreVisualMatch } from './visualMatch';

const paperFrame = drawFrame([CARDBOARD, PAPER, ...LETTER_F]);
const shadedFrame = {
  ...paperFrame,
  pixels: paperFrame.pixels.map((value, index) => value * (0.3 + (index % 128) / 256)),
};
const borderedFrame = drawFrame([
  { left: 13, top: 11, width: 102, height: 108 },
  PAPER,
  ...LETTER_F,
]);

function scoreAgainstLetterF(frame) {
  const referenceHash = parseHash(computeReferenceHash(drawFrame(LETTER_F), 'icon'));
  return scoreVisualMatch(computeQueryHashes(frame).map(parseHash), referenceHash);
}

// Users' labels store these hashes. Changing one needs a migration that rehashes every label.
test.each([
  ['plain artwork', 'icon', drawFrame(LETTER_F), '8ef8a1ae3baf5804'],
  ['bordered artwork', 'icon', borderedFrame, '85a3a5b7b92d85c7'],
  ['shaded paper', 'photo', shadedFrame, '8ff8a1af39af7004'],
])('keeps the stored hash of %s as %s', (_, source, frame, expectedHash) => {
  expect(computeReferenceHash(frame, source)).toBe(expectedHash);
});

test('reports the hashed region in fractions of the frame', () => {
  const frame = { width: 128, height: 100, pixels: drawFrame(LETTER_F).pixels.slice(0, 12_800) };
  expect(findVisualReference(frame, 'photo').bounds).toEqual({
    left: 43 / 128,
    top: 0.33,
    width: 42 / 128,
    height: 0.62,
  });
});

test('returns no hash for a blank frame', () => {
  expect(computeReferenceHash(drawFrame([]), 'photo')).toBeNull();
  expect(computeQueryHashes(drawFrame([]))).toEqual([]);
});

test('matches a label on paper in dim, uneven light', () => {
  expect(scoreAgainstLetterF(shadedFrame)).toBeGreaterThan(0.9);
});

test('matches a label off centre', () => {
  const shiftedShape = LETTER_F.map((part) => ({
    ...part,
    left: part.left + 25,
    top: part.top - 20,
  }));
  expect(scoreAgainstLetterF(drawFrame(shiftedShape))).toBe(1);
});

test('does not match a mirror image', () => {
  const mirroredShape = LETTER_F.map((part) => ({ ...part, left: 128 - part.left - part.width }));
  expect(scoreAgainstLetterF(drawFrame(mirroredShape))).toBe(0);
});

test('returns no hash for the even texture of a QR code', async () => {
  const dataUrl = await toDataURL('box:7f3c1b52-9a0e-4c7d-8f21-5d6e7a8b9c0d', { margin: 8 });
  const frame = decodePngFrame(dataUrl.split(',')[1]);
  expect(computeReferenceHash(frame, 'photo')).toBeNull();
  expect(computeQueryHashes(frame)).toEqual([]);
});
