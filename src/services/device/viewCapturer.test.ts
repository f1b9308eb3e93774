import { captureRef } from 'react-native-view-shot';
import { createDeviceViewCapturer } from './viewCapturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each([
  ['iOS', '/tmp/ReactNative/label.png', 'file:///tmp/ReactNative/label.png'],
  ['Android', 'file:///cache/label.png', 'file:///cache/label.png'],
])('returns a file URI on %s', async (_platform, nativeResult, expectedUri) => {
  captureRef.mockResolvedValue(nativeResult);

  await expect(createDeviceViewCapturer().capturePng({})).resolves.toBe(expectedUri);
});
