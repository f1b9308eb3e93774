import { ImageManipulator } from 'expo-image-manipulator';
import { createFakeFileStorage } from '../../../test/fakes/fileStorage';
import { MAX_FRAME_IMAGE_SIDE_PX } from '../../config/scanning';
import { FRAME_SIZE_PX } from '../../matching/visualHash';
import { getCenteredSquare, getFullRect } from '../../scanning/cropRect';
import { createDeviceFrameExtractor } from './frameExtractor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Behaves as Android does: an overflowing crop throws, and every save writes a file. */
function mockManipulator(failingFormat = null) {
  const fileStorage = createFakeFileStorage();
  const releaseMocks = [];
  const resizeRatios = [];
  let size = { width: 3024, height: 4032 };

  function addRelease(members) {
    const release = jest.fn();
    releaseMocks.push(release);
    return { ...members, release };
  }

  async function saveAsync({ format }) {
    if (format === failingFormat) throw new Error('No space');
    const fileName = `${this.width}x${this.height}.${format}`;
    return { uri: fileStorage.addTemporaryFile(fileName, ''), base64: btoa(fileName) };
  }

  ImageManipulator.manipulate.mockReturnValue(
    addRelease({
      crop({ originX, originY, width, height }) {
        if (originX + width > size.width || originY + height > size.height)
          throw new Error('Invalid crop');
        size = { width, height };
      },
      resize(targetSize) {
        resizeRatios.push(size.width / targetSize.width);
        size = targetSize;
      },
      renderAsync: async () => addRelease({ ...size, saveAsync }),
    }),
  );
  const extractFrame = (getCropRect) =>
    createDeviceFrameExtractor(fileStorage).extractFrame('file:///photo.jpg', getCropRect);
  return { extractFrame, fileStorage, releaseMocks, resizeRatios };
}

test('returns the crop as a JPEG and as a PNG of the frame size', async () => {
  const frame = await mockManipulator().extractFrame((size) => getCenteredSquare(size, 520));

  expect(frame.imageUri).toContain('520x520.jpeg');
  expect(atob(frame.pngBase64)).toBe(`${FRAME_SIZE_PX}x${FRAME_SIZE_PX}.png`);
});

test('limits the size of a library photo', async () => {
  const frame = await mockManipulator().extractFrame(getFullRect);

  expect(frame.imageUri).toContain(`x${MAX_FRAME_IMAGE_SIDE_PX}.jpeg`);
});

test('reduces by at most half in each resize', async () => {
  const { extractFrame, resizeRatios } = mockManipulator();

  await extractFrame(getFullRect);

  expect(Math.max(...resizeRatios)).toBe(2);
});

test('leaves only the JPEG in the cache', async () => {
  const { extractFrame, fileStorage } = mockManipulator();

  const frame = await extractFrame(getFullRect);

  expect(fileStorage.listTemporaryUris()).toEqual([frame.imageUri]);
});

test('releases every bitmap when saving fails', async () => {
  const { extractFrame, releaseMocks } = mockManipulator('jpeg');

  await expect(extractFrame(getFullRect)).rejects.toThrow('No space');

  expect(releaseMocks.map((release) => release.mock.calls.length)).toEqual([1, 1, 1, 1]);
});

test('leaves no file when saving fails', async () => {
  const { extractFrame, fileStorage } = mockManipulator('jpeg');

  await expect(extractFrame(getFullRect)).rejects.toThrow('No space');

  expect(fileStorage.listTemporaryUris()).toEqual([]);
});
