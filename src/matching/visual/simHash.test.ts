import { computeHammingDistance, parseHash } from '../visualMatch';
import { computeSimHash } from './simHash';

const spectrum = Float64Array.from({ length: 64 }, (_, index) => Math.sin(index * index));
const computeDistanceTo = (other) =>
  computeHammingDistance(parseHash(computeSimHash(spectrum)), parseHash(computeSimHash(other)));

test('pads the hash to 16 hex digits', () => {
  expect(computeSimHash(new Float64Array(64))).toBe('0000000000000000');
});

test('ignores scale', () => {
  expect(computeDistanceTo(spectrum.map((value) => 8 * value))).toBe(0);
});

test('flips few bits for a small change', () => {
  expect(
    computeDistanceTo(spectrum.map((value, index) => value + 0.1 * Math.cos(index))),
  ).toBeLessThan(6);
});

test('flips about half of the bits for an unrelated spectrum', () => {
  const distance = computeDistanceTo(spectrum.map((_, index) => Math.cos(index ** 3)));
  expect(Math.abs(distance - 32)).toBeLessThan(10);
});
