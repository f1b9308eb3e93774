import { createQrCodeGraphic } from './vectorGraphics';

it('leaves a quiet zone of four modules on every side of a QR code', () => {
  const { viewBoxSize, paths } = createQrCodeGraphic('box:7f3c1b9e-52d4-4c0a-9a57-0e6b8d2f41c3');
  const runs = [...paths[0].matchAll(/M(\d+) (\d+)h(\d+)/g)].map((match) =>
    match.slice(1).map(Number),
  );

  expect({
    left: Math.min(...runs.map(([x]) => x)),
    top: Math.min(...runs.map(([, y]) => y)),
    right: viewBoxSize - Math.max(...runs.map(([x, , length]) => x + length)),
    bottom: viewBoxSize - Math.max(...runs.map(([, y]) => y + 1)),
  }).toEqual({ left: 4, top: 4, right: 4, bottom: 4 });
});
