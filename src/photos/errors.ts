export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError';

  constructor(
    readonly sourceUri: string,
    cause: unknown,
  ) {
    super('The image at sourceUri could not be encoded as JPEG', { cause });
  }
}
