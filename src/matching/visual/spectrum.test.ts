import { GRID_SIZE } from './grid';
import { BAND_SIZE, computeSpectrum, rotateSpectrum } from './spectrum';

const createGrid = (getValue) =>
  Float64Array.from({ length: GRID_SIZE ** 2 }, (_, index) =>
    getValue(index % GRID_SIZE, Math.floor(index / GRID_SIZE)),
  );
const sampleWave = (frequency, index) =>
  Math.cos((Math.PI * frequency * (index + 0.5)) / GRID_SIZE);
const listNonzeroIndices = (values) =>
  [...values.keys()].filter((index) => Math.abs(values[index]) > 1e-9);

test('describes one wave pattern by one coefficient', () => {
  const spectrum = computeSpectrum(createGrid((x, y) => sampleWave(3, x) * sampleWave(2, y)));
  expect(listNonzeroIndices(spectrum)).toEqual([2 * BAND_SIZE + 3]);
});

test('ignores the mean and fine detail', () => {
  expect(
    listNonzeroIndices(computeSpectrum(createGrid((x) => 5 + sampleWave(BAND_SIZE, x)))),
  ).toEqual([]);
});

test('rotating a spectrum equals rotating its grid', () => {
  const getValue = (x, y) => (x * x + 3 * y + x * y) % 7;
  const expectedSpectrum = computeSpectrum(createGrid((x, y) => getValue(y, GRID_SIZE - 1 - x)));
  expect([...rotateSpectrum(computeSpectrum(createGrid(getValue)))]).toEqual(
    [...expectedSpectrum].map((value) => expect.closeTo(value)),
  );
});
