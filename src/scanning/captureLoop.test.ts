import {
  createScanningFakes,
  PREVIEW_GEOMETRY,
  renderIconPng,
  waitForMs,
} from '../../test/support/scanning';
import {
  CAPTURE_INTERVAL_MS,
  CAPTURE_RETRY_DELAY_MS,
  CAPTURE_TIMEOUT_MS,
  MAX_CONSECUTIVE_CAPTURE_FAILURES,
  RECOGNITION_TIMEOUT_MS,
} from '../config/scanning';
import { BUILT_IN_ICONS } from '../matching/builtInIcons';
import { createLabelIndex } from '../matching/labelIndex';
import { startCaptureLoop } from './captureLoop';
import { createFrameCapture } from './frameCapture';

const labelIndex = createLabelIndex(
  ['iconBox', 'textBox', 'left', 'right'],
  [
    { boxId: 'iconBox', visualHash: BUILT_IN_ICONS.paw.hash, normalizedText: null },
    { boxId: 'textBox', visualHash: null, normalizedText: 'KITCHEN 2' },
  ],
);

let fakes;

beforeEach(async () => {
  fakes = createScanningFakes();
  fakes.frameExtractor.setPngBase64(await renderIconPng('paw'));
  fakes.textRecognizer.setLines(['KITCHEN 2']);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function startLoop() {
  const captureViewfinder = createFrameCapture(fakes.frameExtractor, fakes.camera);
  const boxIdsByFrame = [];
  const onCameraFailure = jest.fn();
  const stopLoop = startCaptureLoop({
    services: fakes,
    getLabelIndex: () => labelIndex,
    captureFrame: () => captureViewfinder(PREVIEW_GEOMETRY),
    onCaptureStart: () => {},
    onCaptureFinish: ({ candidates }) => boxIdsByFrame.push(candidates.map(({ boxId }) => boxId)),
    onCameraFailure,
  });
  return { boxIdsByFrame, onCameraFailure, stopLoop };
}

function delayRecognition(durationMs) {
  jest
    .spyOn(fakes.textRecognizer, 'recognizeLines')
    .mockImplementation(() => waitForMs(durationMs).then(() => []));
}

test('matches the shape and the text of one frame', async () => {
  const { boxIdsByFrame } = startLoop();
  await jest.advanceTimersByTimeAsync(0);

  expect(boxIdsByFrame).toEqual([['iconBox', 'textBox']]);
});

test('matches every QR code in the viewfinder', async () => {
  fakes = createScanningFakes();
  fakes.qrCodeReader.setPayloads(['parcel 123', 'box:left', 'box:right']);
  const { boxIdsByFrame } = startLoop();
  await jest.advanceTimersByTimeAsync(0);

  expect(boxIdsByFrame).toEqual([['left', 'right']]);
});

test('leaves no file and no bitmap after 500 iterations', async () => {
  fakes = createScanningFakes();
  const { boxIdsByFrame } = startLoop();
  await jest.advanceTimersByTimeAsync(499 * CAPTURE_INTERVAL_MS);

  expect(boxIdsByFrame).toHaveLength(500);
  expect(fakes.fileStorage.listTemporaryUris()).toEqual([]);
  expect(fakes.camera.getUnreleasedPictureCount()).toBe(0);
});

test('idles for the capture interval after a slow frame', async () => {
  delayRecognition(900);
  const takePicture = jest.spyOn(fakes.camera, 'takePicture');
  startLoop();

  await jest.advanceTimersByTimeAsync(900 + CAPTURE_INTERVAL_MS - 1);
  expect(takePicture).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(takePicture).toHaveBeenCalledTimes(2);
});

test('reports a sideways shape once two consecutive frames agree', async () => {
  fakes.frameExtractor.setPngBase64(await renderIconPng('paw', 90));
  const { boxIdsByFrame } = startLoop();
  await jest.advanceTimersByTimeAsync(CAPTURE_INTERVAL_MS);

  expect(boxIdsByFrame).toEqual([['textBox'], ['iconBox', 'textBox']]);
});

describe.each([
  ['textRecognizer', 'recognizeLines', ['iconBox']],
  ['qrCodeReader', 'readPayloads', ['iconBox', 'textBox']],
])('when %s.%s rejects', (serviceName, methodName, expectedBoxIds) => {
  beforeEach(() => {
    jest.spyOn(fakes[serviceName], methodName).mockRejectedValue(new Error('Not linked'));
  });

  test('matches by the other methods', async () => {
    const { boxIdsByFrame } = startLoop();
    await jest.advanceTimersByTimeAsync(0);

    expect(boxIdsByFrame).toEqual([expectedBoxIds]);
  });

  test('deletes the image', async () => {
    startLoop();
    await jest.advanceTimersByTimeAsync(0);

    expect(fakes.fileStorage.listTemporaryUris()).toEqual([]);
  });
});

test('matches the text when the frame cannot be decoded', async () => {
  fakes.frameExtractor.setPngBase64(btoa('not a PNG'));
  const { boxIdsByFrame } = startLoop();
  await jest.advanceTimersByTimeAsync(0);

  expect(boxIdsByFrame).toEqual([['textBox']]);
});

test('matches the shape when text recognition times out', async () => {
  delayRecognition(2 * RECOGNITION_TIMEOUT_MS);
  const { boxIdsByFrame } = startLoop();
  await jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS);

  expect(boxIdsByFrame).toEqual([['iconBox']]);
});

test('keeps the image until a recognition that timed out has settled', async () => {
  delayRecognition(2 * RECOGNITION_TIMEOUT_MS);
  const { stopLoop } = startLoop();

  await jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS);
  stopLoop();
  expect(fakes.fileStorage.listTemporaryUris()).toHaveLength(1);

  await jest.runAllTimersAsync();
  expect(fakes.fileStorage.listTemporaryUris()).toEqual([]);
});

test('continues after a capture that never settles', async () => {
  jest.spyOn(fakes.camera, 'takePicture').mockReturnValueOnce(new Promise(() => {}));
  const { boxIdsByFrame } = startLoop();
  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS + CAPTURE_RETRY_DELAY_MS);

  expect(boxIdsByFrame).toEqual([[], ['iconBox', 'textBox']]);
});

test('ends with a camera failure after consecutive failed captures', async () => {
  const takePicture = jest
    .spyOn(fakes.camera, 'takePicture')
    .mockRejectedValue(new Error('Camera in use'));
  const { onCameraFailure } = startLoop();
  await jest.runAllTimersAsync();

  expect(takePicture).toHaveBeenCalledTimes(MAX_CONSECUTIVE_CAPTURE_FAILURES);
  expect(onCameraFailure).toHaveBeenCalledTimes(1);
});

test('resets the failure count after a successful capture', async () => {
  const { takePicture } = fakes.camera;
  let captureCount = 0;
  fakes.camera.takePicture = () =>
    captureCount++ % 2 === 0 ? Promise.reject(new Error('Capture failed')) : takePicture();
  const { onCameraFailure } = startLoop();

  await jest.advanceTimersByTimeAsync(
    2 * MAX_CONSECUTIVE_CAPTURE_FAILURES * CAPTURE_RETRY_DELAY_MS,
  );

  expect(onCameraFailure).not.toHaveBeenCalled();
});

test('does not report the frame in progress when stopped', async () => {
  const { boxIdsByFrame, stopLoop } = startLoop();
  stopLoop();
  await jest.runAllTimersAsync();

  expect(boxIdsByFrame).toEqual([]);
});

test('leaves no file and no bitmap when stopped during a capture', async () => {
  startLoop().stopLoop();
  await jest.runAllTimersAsync();

  expect(fakes.fileStorage.listTemporaryUris()).toEqual([]);
  expect(fakes.camera.getUnreleasedPictureCount()).toBe(0);
});
