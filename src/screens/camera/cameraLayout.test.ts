import { computeCameraLayout } from './cameraLayout';

const INSETS = { top: 20, bottom: 300 };

describe.each([
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 1366 },
])('on a screen of $width x $height', (screenSize) => {
  const { previewTop, previewSize, viewfinderTop, viewfinderSide } = computeCameraLayout(
    screenSize,
    INSETS,
  );

  test('centres the viewfinder in the preview', () => {
    expect(viewfinderTop + viewfinderSide / 2).toBe(previewTop + previewSize.height / 2);
  });

  test('covers the screen with the preview', () => {
    expect(previewTop).toBeLessThanOrEqual(0);
    expect(previewTop + previewSize.height).toBeGreaterThanOrEqual(screenSize.height);
  });

  test('keeps the viewfinder between the insets', () => {
    expect(viewfinderTop).toBeGreaterThan(INSETS.top);
    expect(viewfinderTop + viewfinderSide).toBeLessThanOrEqual(screenSize.height - INSETS.bottom);
  });
});
