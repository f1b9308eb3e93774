const MEDIA_FILE_NAME = /^([^.]+)(?:\.thumbnail)?\.jpg$/;

export function getImageFileName(mediaId: string): string {
  return `${mediaId}.jpg`;
}

export function getThumbnailFileName(mediaId: string): string {
  return `${mediaId}.thumbnail.jpg`;
}

/** Returns null when `fileName` names neither an image nor a thumbnail. */
export function parseMediaId(fileName: string): string | null {
  return MEDIA_FILE_NAME.exec(fileName)?.[1] ?? null;
}
