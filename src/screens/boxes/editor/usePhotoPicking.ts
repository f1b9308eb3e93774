import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { MAX_PHOTO_COUNT } from '../../../config/limits';
import type { BoxInput, PhotoInput } from '../../../database/inputSchemas';
import { getPickedUris } from '../../../database/photoRepository';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useIsLibraryDenied } from '../../../hooks/useIsLibraryDenied';
import { useServices } from '../../../services/ServicesProvider';
import { runWithStoredDraft, type DraftTarget } from './draftStorage';

type PhotoSource = 'camera' | 'library';
export type PhotoProblem = 'cameraDenied' | 'libraryDenied' | 'pickFailed';

/** Deletes, on unmount, every picked file that `photos` has held. A save stores copies of them. */
function usePickedFileCleanup(photos: PhotoInput[]) {
  const { fileStorage } = useServices();
  const [pickedUris] = useState(() => new Set<string>());

  useEffect(
    () => getPickedUris(photos).forEach((uri) => pickedUris.add(uri)),
    [photos, pickedUris],
  );
  useEffect(() => {
    return () =>
      void Promise.allSettled([...pickedUris].map((uri) => fileStorage.deleteTemporaryFile(uri)));
  }, [fileStorage, pickedUris]);
}

/** Adds photos from the camera or the library to the `photos` field of `form`. */
export function usePhotoPicking(form: UseFormReturn<BoxInput>, target: DraftTarget) {
  const { photoPicker, settingsStorage } = useServices();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const isLibraryDenied = useIsLibraryDenied();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  usePickedFileCleanup(photos);

  function setPhotos(nextPhotos: PhotoInput[]) {
    form.setValue('photos', nextPhotos, { shouldDirty: true });
  }

  const addPhotos = useExclusiveAction(async (source: PhotoSource) => {
    setProblem(null);
    try {
      const result = await runWithStoredDraft(
        settingsStorage,
        { target, values: form.getValues() },
        () =>
          source === 'camera'
            ? photoPicker.takePhoto()
            : photoPicker.pickFromLibrary(remainingCount),
      );
      if (result.status === 'denied') setProblem(`${source}Denied`);
      if (result.status !== 'picked') return;
      // Some Android pickers ignore the selection limit.
      const addedPhotos = result.uris.slice(0, remainingCount).map((uri) => ({ uri }));
      setPhotos([...form.getValues('photos'), ...addedPhotos]);
    } catch {
      setProblem('pickFailed');
    }
  });

  return { photos, setPhotos, addPhotos, problem, isLibraryDenied, isFull: remainingCount <= 0 };
}
