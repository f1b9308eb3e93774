import { createQrPayload, parseQrPayload } from './qrPayload';

const BOX_ID = '7f3c1b52-9a0e-4c7d-8f21-5d6e7a8b9c0d';

test('keeps the format of printed labels', () => {
  expect(createQrPayload(BOX_ID)).toBe('box:7f3c1b52-9a0e-4c7d-8f21-5d6e7a8b9c0d');
});

test('reads the box id back', () => {
  expect(parseQrPayload(createQrPayload(BOX_ID))).toBe(BOX_ID);
});

test('reads a payload that a label maker upper-cased and ended with a newline', () => {
  expect(parseQrPayload(`BOX:${BOX_ID.toUpperCase()}\n`)).toBe(BOX_ID);
});

test.each(['', BOX_ID, 'https://example.com/box:1', 'inbox:1'])('returns null for %j', (text) => {
  expect(parseQrPayload(text)).toBeNull();
});
