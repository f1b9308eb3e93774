/** At up to four UTF-8 bytes each, this stays within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Whichbox';

/** Returns a file name that is valid on iOS, Android and Windows and is safe in a file URI. */
export function createFileName(title: string, extension: string): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  const codePoints = [...(words?.join('-') ?? DEFAULT_BASE_NAME)];
  return `${codePoints.slice(0, MAX_BASE_NAME_LENGTH).join('')}.${extension}`;
}
