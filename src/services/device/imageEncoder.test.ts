import { ImageManipulator } from 'expo-image-manipulator';
import { computeResizeSteps, createDeviceImageEncoder } from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Returns the set of native objects that have not been released. */
function mockSourceImage(sourceSize, saveError = null) {
  const unreleasedObjects = new Set();
  let size = sourceSize;

  function createSharedObject(members) {
    unreleasedObjects.add(members);
    return { ...members, release: () => unreleasedObjects.delete(members) };
  }

  async function saveAsync({ format }) {
    if (saveError) throw saveError;
    return { uri: `file:///cache/encoded.${format}`, width: this.width, height: this.height };
  }

  ImageManipulator.manipulate.mockReturnValue(
    createSharedObject({
      resize: (targetSize) => (size = targetSize),
      renderAsync: async () => createSharedObject({ ...size, saveAsync }),
    }),
  );
  return unreleasedObjects;
}

const encodePhoto = () =>
  createDeviceImageEncoder().encodeJpeg('file:///photo.heic', { maxSidePx: 2048, quality: 0.8 });

describe('encodeJpeg', () => {
  it('limits the longer side of a portrait photo', async () => {
    mockSourceImage({ width: 3024, height: 4032 });

    expect(await encodePhoto()).toMatchObject({ width: 1536, height: 2048 });
  });

  it('re-encodes a small image at its own size', async () => {
    mockSourceImage({ width: 640, height: 480 });

    expect(await encodePhoto()).toEqual({
      uri: 'file:///cache/encoded.jpeg',
      width: 640,
      height: 480,
    });
  });

  it('releases every bitmap when saving fails', async () => {
    const unreleasedObjects = mockSourceImage({ width: 640, height: 480 }, new Error('No space'));

    await expect(encodePhoto()).rejects.toThrow('No space');

    expect(unreleasedObjects.size).toBe(0);
  });
});

describe('computeResizeSteps', () => {
  it('reduces by at most half in each step', () => {
    const steps = computeResizeSteps({ width: 4000, height: 3000 }, 400);

    expect(steps.map(({ width }) => width)).toEqual([3200, 1600, 800, 400]);
  });

  it('keeps the shorter side at one pixel or more', () => {
    expect(computeResizeSteps({ width: 5000, height: 1 }, 400).at(-1)).toEqual({
      width: 400,
      height: 1,
    });
  });
});
