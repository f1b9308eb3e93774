import TextRecognition from '@react-native-ml-kit/text-recognition';
import { createDeviceTextRecognizer } from './textRecognizer';

afterEach(() => jest.restoreAllMocks());

test('returns the lines of every block in order', async () => {
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({
    blocks: [
      { lines: [{ text: 'FRAGILE' }, { text: 'KITCHEN 2' }] },
      { lines: [{ text: 'THIS SIDE UP' }] },
    ],
  });

  expect(await createDeviceTextRecognizer().recognizeLines('file:///frame.jpg')).toEqual([
    'FRAGILE',
    'KITCHEN 2',
    'THIS SIDE UP',
  ]);
});

test('rejects instead of throwing when the native module is missing', async () => {
  await expect(createDeviceTextRecognizer().recognizeLines('file:///frame.jpg')).rejects.toThrow(
    'linked',
  );
});
