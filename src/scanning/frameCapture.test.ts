import { createScanningFakes, PREVIEW_GEOMETRY, waitForMs } from '../../test/support/scanning';
import { CAPTURE_TIMEOUT_MS } from '../config/scanning';
import { createFrameCapture } from './frameCapture';

beforeEach(() => jest.useFakeTimers());

function createSlowCapture(captureDurationMs) {
  const fakes = createScanningFakes();
  const takePicture = jest.fn(() => waitForMs(captureDurationMs).then(fakes.camera.takePicture));
  const captureViewfinder = createFrameCapture(fakes.frameExtractor, { takePicture });
  return {
    ...fakes,
    takePicture,
    captureFrame: () => captureViewfinder(PREVIEW_GEOMETRY),
  };
}

test('crops the picture to the viewfinder', async () => {
  const { camera, frameExtractor } = createScanningFakes();
  const extractFrame = jest.spyOn(frameExtractor, 'extractFrame');

  await createFrameCapture(frameExtractor, camera)(PREVIEW_GEOMETRY);

  const [, getCropRect] = extractFrame.mock.lastCall;
  expect(getCropRect({ width: 1080, height: 1920 })).toMatchObject({ width: 520, height: 520 });
});

test('starts a second capture only after the first has finished', async () => {
  const { captureFrame, takePicture } = createSlowCapture(100);

  captureFrame();
  captureFrame();

  await jest.advanceTimersByTimeAsync(99);
  expect(takePicture).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(takePicture).toHaveBeenCalledTimes(2);
});

test('rejects a capture that exceeds the timeout', async () => {
  const pendingError = createSlowCapture(10 * CAPTURE_TIMEOUT_MS)
    .captureFrame()
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);

  expect((await pendingError).message).toContain('timed out');
});

test('releases a picture that arrives after the timeout', async () => {
  const { camera, captureFrame, takePicture } = createSlowCapture(2 * CAPTURE_TIMEOUT_MS);
  captureFrame().catch(() => {});

  await jest.advanceTimersByTimeAsync(2 * CAPTURE_TIMEOUT_MS);

  await expect(takePicture.mock.results[0].value).resolves.toHaveProperty('source');
  expect(camera.getUnreleasedPictureCount()).toBe(0);
});

test('releases the picture when cropping fails', async () => {
  const { camera, frameExtractor } = createScanningFakes();
  jest.spyOn(frameExtractor, 'extractFrame').mockRejectedValue(new Error('Disk full'));

  await expect(createFrameCapture(frameExtractor, camera)(PREVIEW_GEOMETRY)).rejects.toThrow(
    'Disk full',
  );

  expect(camera.getUnreleasedPictureCount()).toBe(0);
});
