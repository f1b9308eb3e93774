import type { ProductionConfig } from '../config.js';
import { openDirectoryMediaStore } from './directoryMediaStore.js';
import type { MediaStore } from './mediaStore.js';
import { createS3MediaStore } from './s3MediaStore.js';

export async function openMediaStore(config: ProductionConfig): Promise<MediaStore> {
  return config.s3
    ? createS3MediaStore(config.s3)
    : openDirectoryMediaStore(config.MEDIA_DIRECTORY);
}
