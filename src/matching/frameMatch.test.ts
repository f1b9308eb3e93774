import { drawFrame, LETTER_F, rotateFrame } from '../../test/support/grayscaleFrames';
import { matchCameraFrame, matchPhotoFrame } from './frameMatch';
import { createLabelIndex } from './labelIndex';
import { computeReferenceHash } from './visualHash';

const uprightFrame = drawFrame(LETTER_F);
const sidewaysFrame = rotateFrame(uprightFrame, 1);
const createLabel = (boxId, frame) => ({
  boxId,
  visualHash: computeReferenceHash(frame, 'photo'),
  normalizedText: null,
});
const index = createLabelIndex([], [createLabel('box', uprightFrame)]);

/** Returns the candidates of the last of `frames`. */
function matchSequence(frames) {
  return frames.reduce((previous, frame) => matchCameraFrame(index, frame, previous), null)
    .candidates;
}

test('counts an upright match at once', () => {
  expect(matchSequence([uprightFrame])).toMatchObject([{ boxId: 'box', score: 1 }]);
});

test.each([1, 2, 3])('counts a label at %i quarter turns from the second frame', (turnCount) => {
  const frame = rotateFrame(uprightFrame, turnCount);
  expect(matchSequence([frame])).toEqual([]);
  expect(matchSequence([frame, frame])).toMatchObject([{ boxId: 'box', score: 1 }]);
});

test('requires the two frames to be consecutive', () => {
  expect(matchSequence([sidewaysFrame, drawFrame([]), sidewaysFrame])).toEqual([]);
});

test('requires the two frames to agree on the turn', () => {
  expect(matchSequence([sidewaysFrame, rotateFrame(uprightFrame, 2)])).toEqual([]);
});

test('tries no turns after an upright match', () => {
  const labels = [createLabel('upright', uprightFrame), createLabel('sideways', sidewaysFrame)];
  expect(matchPhotoFrame(createLabelIndex([], labels), uprightFrame)).toMatchObject([
    { boxId: 'upright' },
  ]);
});

test('counts a sideways library photo at once', () => {
  expect(matchPhotoFrame(index, sidewaysFrame)).toMatchObject([{ boxId: 'box' }]);
});
