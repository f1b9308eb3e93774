import { readIconPaths } from '../../scripts/builtInIcons/readIconPaths';
import { renderIconFrame } from '../../scripts/builtInIcons/renderIconFrame';
import { BUILT_IN_ICON_KEYS, BUILT_IN_ICONS, isBuiltInIconKey } from './builtInIcons';
import { createLabelIndex, matchQueryHashes } from './labelIndex';
import { computeQueryHashes, computeReferenceHash } from './visualHash';
import { computeHammingDistance, parseHash } from './visualMatch';

const MIN_SEPARATION = 17;
const POSES = [
  { sizeRatio: 0.3, angleDegrees: 10 },
  { sizeRatio: 0.5, angleDegrees: -17 },
  { sizeRatio: 0.7, angleDegrees: 0 },
];
const index = createLabelIndex(
  [],
  BUILT_IN_ICON_KEYS.map((key) => ({
    boxId: key,
    visualHash: BUILT_IN_ICONS[key].hash,
    normalizedText: null,
  })),
);

describe.each(BUILT_IN_ICON_KEYS)('%s', (key) => {
  const { hash, paths } = BUILT_IN_ICONS[key];

  test('has the current hash of its artwork', async () => {
    expect(computeReferenceHash(await renderIconFrame(paths), 'icon')).toBe(hash);
  });

  test('matches itself and no other icon across sizes and angles', async () => {
    for (const pose of POSES) {
      const queryHashes = computeQueryHashes(await renderIconFrame(paths, pose));
      expect(matchQueryHashes(index, queryHashes)).toMatchObject([{ boxId: key }]);
    }
  });

  test(`is at least ${MIN_SEPARATION} bits from every other icon`, () => {
    const nearbyKeys = BUILT_IN_ICON_KEYS.filter(
      (otherKey) =>
        computeHammingDistance(parseHash(hash), parseHash(BUILT_IN_ICONS[otherKey].hash)) <
        MIN_SEPARATION,
    );
    expect(nearbyKeys).toEqual([key]);
  });
});

test.each([
  ['gift', true],
  ['unknown', false],
  ['constructor', false],
  [null, false],
])('isBuiltInIconKey(%j) is %s', (value, expectedResult) => {
  expect(isBuiltInIconKey(value)).toBe(expectedResult);
});

test('the generator rejects artwork drawn with strokes', () => {
  expect(() => readIconPaths('gift-outline')).toThrow('iconName=gift-outline');
});

// Users' labels store a key and its hash, so new artwork for a key needs a migration.
test('keeps every stored key and hash', () => {
  expect(BUILT_IN_ICONS).toMatchObject({
    shirt: { hash: '46336ef793bf1003' },
    footsteps: { hash: '77c8071fb10c8dc6' },
    umbrella: { hash: 'c3c831e617bc3bfb' },
    bed: { hash: '89a39f317c2ec6f7' },
    basket: { hash: '04b4ecead3b7a0e1' },
    restaurant: { hash: '4aa41bb773215087' },
    cafe: { hash: '9ffd0314754d230c' },
    book: { hash: '86f26535a48f71e5' },
    'document-text': { hash: 'ddb517cf7507251d' },
    school: { hash: 'fdcc329531a97ddc' },
    laptop: { hash: '2df18434b047b334' },
    headset: { hash: 'd925bd3e33bfb3d3' },
    'musical-notes': { hash: '591b961cea099596' },
    bulb: { hash: 'b6ff33a5b7cc4bcf' },
    car: { hash: '0ba19d3f792f9713' },
    construct: { hash: '8b7ea6df372f8352' },
    brush: { hash: 'afc4f81f218f79ff' },
    cut: { hash: '3e72a73c4b253686' },
    'color-palette': { hash: '41f284e3d6edb051' },
    leaf: { hash: 'afeaa0a61d46f104' },
    bonfire: { hash: '3d601300604dff70' },
    airplane: { hash: '94be85d317d5a8a8' },
    bicycle: { hash: 'f0b71c407a1ad5a1' },
    tennisball: { hash: 'd5e3b53db5af8ff1' },
    barbell: { hash: '40400e0249419216' },
    dice: { hash: '8464b207d4cdb9ac' },
    'extension-puzzle': { hash: 'c9f3347872c371d4' },
    gift: { hash: 'ca20a4e7b3bf3f73' },
    balloon: { hash: 'db4fb78792cd13c1' },
    paw: { hash: '4151b28f7d370e32' },
  });
});
