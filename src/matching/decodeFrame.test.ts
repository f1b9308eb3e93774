import sharp from 'sharp';
import { decodePngFrame } from './decodeFrame';

async function encodePng(image) {
  return (await image.png().toBuffer()).toString('base64');
}

const createImage = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

test.each([
  ['black', 0],
  ['white', 255],
  ['red', 76],
  ['lime', 149],
  ['blue', 28],
  ['transparent', 255],
])('converts %s to brightness %i', async (color, expectedBrightness) => {
  const frame = decodePngFrame(await encodePng(createImage(1, 1, color)));
  expect([...frame.pixels]).toEqual([expectedBrightness]);
});

test('reads a 16-bit PNG without alpha', async () => {
  const image = createImage(1, 1, 'white').removeAlpha().toColourspace('rgb16');
  expect([...decodePngFrame(await encodePng(image)).pixels]).toEqual([255]);
});

test('reduces a large image and keeps its aspect ratio', async () => {
  const frame = decodePngFrame(await encodePng(createImage(200, 150, 'white')));
  expect(frame).toMatchObject({ width: 128, height: 96 });
});

test('rejects bytes that are not a PNG', () => {
  expect(() => decodePngFrame(btoa('not an image'))).toThrow('Invalid PNG: base64Length=16');
});
