import { createFileName } from './fileName';

it.each([
  ['Camping gear', 'Camping-gear.pdf'],
  ['Kid’s shoes', 'Kids-shoes.pdf'],
  ['../a/b: 100%?#', 'a-b-100.pdf'],
  ['Étagère 邮箱', 'Étagère-邮箱.pdf'],
  ['❤️', 'Whichbox.pdf'],
])('names the file for %s %s', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});

it('stays within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('𠮷'.repeat(100), 'png'))).toBeLessThanOrEqual(255);
});
