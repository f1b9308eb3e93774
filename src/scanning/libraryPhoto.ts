import type { AppServices } from '../services/appServices';
import type { CropRect, Frame } from '../services/frameExtractor';
import type { Size } from '../types/size';

type LibraryServices = Pick<AppServices, 'fileStorage' | 'frameExtractor' | 'photoPicker'>;

/** Returns a frame of the photo that the user picks, or null if they pick none. */
export async function pickLibraryFrame(
  { fileStorage, frameExtractor, photoPicker }: LibraryServices,
  getCropRect: (imageSize: Size) => CropRect,
): Promise<Frame | null> {
  const pickResult = await photoPicker.pickFromLibrary(1);
  if (pickResult.status !== 'picked') return null;
  const [photoUri] = pickResult.uris;
  try {
    return await frameExtractor.extractFrame(photoUri, getCropRect);
  } finally {
    await fileStorage.deleteTemporaryFile(photoUri);
  }
}
