import { suggestNextName } from './suggestNextName';

test.each([
  ['Kitchen 3', 'Kitchen 4'],
  ['Kitchen 99', 'Kitchen 100'],
  ['B-009', 'B-010'],
  ['Room 2 box 7', 'Room 2 box 8'],
  ['12345678901234567890', '12345678901234567891'],
  ['Camping gear', ''],
])('continues %p as %p', (name, expectedName) => {
  expect(suggestNextName(name)).toBe(expectedName);
});
