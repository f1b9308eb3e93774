import { Mutex } from 'async-mutex';
import { MAX_PHOTO_SIDE_PX, MAX_THUMBNAIL_SIDE_PX } from '../config/limits';
import type { FileStorage } from '../services/fileStorage';
import type { ImageEncoder, JpegOptions } from '../services/imageEncoder';
import { UnreadableImageError } from './errors';
import { getImageFileName, getThumbnailFileName, parseMediaId } from './mediaFileNames';

const IMAGE_OPTIONS: JpegOptions = { maxSidePx: MAX_PHOTO_SIDE_PX, quality: 0.8 };
const THUMBNAIL_OPTIONS: JpegOptions = { maxSidePx: MAX_THUMBNAIL_SIDE_PX, quality: 0.7 };

export interface MediaServices {
  fileStorage: FileStorage;
  imageEncoder: ImageEncoder;
  generateId: () => string;
}

export interface StoredImage {
  mediaId: string;
  fileName: string;
  width: number;
  height: number;
}

/** The files of photos and label reference images: one JPEG and one thumbnail per media id. */
export interface MediaStore {
  /**
   * Stores a re-encoded copy of each source, then calls `saveRecords`. If either step fails, the
   * copies are deleted. The source files remain the caller's.
   */
  importImages<T>(
    sourceUris: string[],
    saveRecords: (images: StoredImage[]) => Promise<T>,
  ): Promise<T>;
  /** Stores `jpegBytes` unchanged, with a thumbnail, and returns the file name. */
  storeDownloadedImage(mediaId: string, jpegBytes: Uint8Array): Promise<string>;
  /** Never rejects: `deleteOrphanedImages` retries a file that could not be deleted. */
  deleteImages(mediaIds: string[]): Promise<void>;
  deleteOrphanedImages(listReferencedMediaIds: () => Promise<string[]>): Promise<void>;
}

export function createMediaStore({
  fileStorage,
  imageEncoder,
  generateId,
}: MediaServices): MediaStore {
  // An imported file looks orphaned until its record is committed.
  const importMutex = new Mutex();

  async function storeJpeg(sourceUri: string, fileName: string, options: JpegOptions) {
    const { uri, width, height } = await imageEncoder
      .encodeJpeg(sourceUri, options)
      .catch((error) => {
        throw new UnreadableImageError(sourceUri, error);
      });
    try {
      await fileStorage.storeTemporaryFile(uri, fileName);
    } catch (error) {
      await fileStorage.deleteTemporaryFile(uri);
      throw error;
    }
    return { fileName, width, height };
  }

  function storeThumbnail(mediaId: string) {
    const imageUri = fileStorage.getUri(getImageFileName(mediaId));
    return storeJpeg(imageUri, getThumbnailFileName(mediaId), THUMBNAIL_OPTIONS);
  }

  async function deleteImages(mediaIds: string[]) {
    for (const mediaId of mediaIds) {
      await Promise.allSettled([
        fileStorage.deleteFile(getImageFileName(mediaId)),
        fileStorage.deleteFile(getThumbnailFileName(mediaId)),
      ]);
    }
  }

  return {
    deleteImages,

    importImages: (sourceUris, saveRecords) =>
      importMutex.runExclusive(async () => {
        const mediaIds = sourceUris.map(() => generateId());
        try {
          const images: StoredImage[] = [];
          // Sequential, because each decoded camera image takes tens of megabytes.
          for (const [index, mediaId] of mediaIds.entries()) {
            const image = await storeJpeg(
              sourceUris[index],
              getImageFileName(mediaId),
              IMAGE_OPTIONS,
            );
            await storeThumbnail(mediaId);
            images.push({ mediaId, ...image });
          }
          return await saveRecords(images);
        } catch (error) {
          await deleteImages(mediaIds);
          throw error;
        }
      }),

    async storeDownloadedImage(mediaId, jpegBytes) {
      const fileName = getImageFileName(mediaId);
      try {
        await fileStorage.writeFile(fileName, jpegBytes);
        await storeThumbnail(mediaId);
        return fileName;
      } catch (error) {
        await deleteImages([mediaId]);
        throw error;
      }
    },

    deleteOrphanedImages: (listReferencedMediaIds) =>
      importMutex.runExclusive(async () => {
        // Files are listed first: the record of a download exists before its file does.
        const storedIds = new Set((await fileStorage.listFiles()).map(parseMediaId));
        const referencedIds = new Set(await listReferencedMediaIds());
        await deleteImages(
          [...storedIds].filter((id) => id !== null).filter((id) => !referencedIds.has(id)),
        );
      }),
  };
}
