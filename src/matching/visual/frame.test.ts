import { downscaleFrame } from './frame';

test('averages pixels by the area that they cover', () => {
  const pixels = Uint8Array.from({ length: 192 * 3 }, (_, index) => [0, 90, 240][index % 3]);
  const frame = downscaleFrame({ width: 192, height: 3, pixels });
  expect(frame).toMatchObject({ width: 128, height: 2 });
  expect([...frame.pixels]).toEqual(Array(128).fill([30, 190]).flat());
});

test('does not enlarge a small frame', () => {
  const frame = { width: 2, height: 1, pixels: Uint8Array.of(1, 2) };
  expect(downscaleFrame(frame)).toBe(frame);
});

test('rejects a pixel count that differs from width × height', () => {
  expect(() => downscaleFrame({ width: 2, height: 2, pixels: new Uint8Array(16) })).toThrow(
    'width=2, height=2, pixelCount=16',
  );
});
