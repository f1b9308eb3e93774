import { findComponents } from './components';

/** Each digit is a magnitude. */
function parseGradient(text) {
  const rows = text.trim().split(/\s+/);
  const magnitudes = Float32Array.from(rows.join(''), (character) => Number(character) || 0);
  return { width: rows[0].length, height: rows.length, magnitudes };
}

const gradient = parseGradient(`
  ...........
  ...........
  ..22..1222.
  ..22.1..22.
  ....2......
  ...........
  .2222......
  ...........`);

test('joins pixels that touch at a corner and measures them', () => {
  expect(findComponents(gradient, 2)[0]).toMatchObject({
    bounds: { left: 2, top: 2, width: 3, height: 3 },
    magnitudeSum: 10,
    centroid: { x: 2.8, y: 2.8 },
  });
});

test('drops a component of four pixels', () => {
  expect(findComponents(gradient, 2).map(({ pixelIndices }) => pixelIndices.length)).toEqual([
    5, 5,
  ]);
});

test('joins components through weak pixels at a lower threshold', () => {
  expect(findComponents(gradient, 1)).toMatchObject([{ magnitudeSum: 22 }]);
});

test('marks a component that reaches the border', () => {
  expect(findComponents(gradient, 2)).toMatchObject([
    { touchesBorder: false },
    { touchesBorder: true },
  ]);
});
