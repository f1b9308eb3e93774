import { Mutex } from 'async-mutex';
import { CAPTURE_TIMEOUT_MS } from '../config/scanning';
import type { CameraHandle, Picture } from '../services/camera';
import type { Frame, FrameExtractor } from '../services/frameExtractor';
import { runWithTimeout } from '../utils/runWithTimeout';
import { getViewfinderRect, type PreviewGeometry } from './cropRect';

async function takePictureWithTimeout(camera: CameraHandle): Promise<Picture> {
  const pendingPicture = camera.takePicture();
  try {
    return await runWithTimeout(() => pendingPicture, CAPTURE_TIMEOUT_MS);
  } catch (error) {
    // A capture that timed out can still deliver its bitmap. A rejection is `error` itself.
    pendingPicture.then((latePicture) => latePicture.release()).catch(() => {});
    throw error;
  }
}

/** Returns a function that captures what the viewfinder shows. Concurrent calls are queued. */
export function createFrameCapture(frameExtractor: FrameExtractor, camera: CameraHandle) {
  const mutex = new Mutex();

  return (geometry: PreviewGeometry): Promise<Frame> =>
    mutex.runExclusive(async () => {
      const picture = await takePictureWithTimeout(camera);
      try {
        return await frameExtractor.extractFrame(picture.source, (pictureSize) =>
          getViewfinderRect(pictureSize, geometry),
        );
      } finally {
        picture.release();
      }
    });
}
