import { useEffect, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { MAX_PHOTO_COUNT } from '../../../config/limits';
import type { BoxInput, PhotoInput } from '../../../database/inputSchemas';
import { getPickedUris } from '../../../database/photoRepository';
import { useIsLibraryDenied } from '../../../hooks/useIsLibraryDenied';
import { useServices } from '../../../services/ServicesProvider';
import { runWithStoredDraft, type DraftTarget } from './draftStorage';

type PhotoSource = 'camera' | 'library';
type PhotoProblem = 'cameraDenied' | 'libraryDenied' | 'pickFailed';

export type PhotoPicking = ReturnType<typeof usePhotoPicking>;

/**
 * Adds photos from the camera or the library to the `photos` field of `form`. The picked files are
 * deleted after unmount, since a save stores copies of them.
 */
export function usePhotoPicking(form: UseFormReturn<BoxInput>, target: DraftTarget) {
  const { fileStorage, photoPicker, settingsStorage } = useServices();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [pickedUris] = useState(() => new Set<string>());
  const pendingPickRef = useRef<Promise<void> | null>(null);
  const isLibraryDenied = useIsLibraryDenied();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  // A recovered draft holds files that an earlier editor picked.
  useEffect(() => {
    getPickedUris(photos).forEach((uri) => pickedUris.add(uri));
  }, [photos, pickedUris]);

  useEffect(() => {
    async function deletePickedFiles() {
      // If Android destroys the activity, the pick never settles and the draft keeps its files.
      await pendingPickRef.current;
      await Promise.allSettled([...pickedUris].map((uri) => fileStorage.deleteTemporaryFile(uri)));
    }
    return () => void deletePickedFiles();
  }, [fileStorage, pickedUris]);

  function setPhotos(nextPhotos: PhotoInput[]) {
    form.setValue('photos', nextPhotos, { shouldDirty: true });
  }

  async function pickPhotos(source: PhotoSource) {
    const draft = { target, values: form.getValues() };
    const result = await runWithStoredDraft(settingsStorage, draft, () =>
      source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromLibrary(remainingCount),
    );
    if (result.status === 'denied') setProblem(`${source}Denied`);
    if (result.status !== 'picked') return;

    result.uris.forEach((uri) => pickedUris.add(uri));
    // Some Android pickers ignore the selection limit.
    const addedPhotos = result.uris.slice(0, remainingCount).map((uri) => ({ uri }));
    setPhotos([...form.getValues('photos'), ...addedPhotos]);
  }

  function addPhotos(source: PhotoSource) {
    if (pendingPickRef.current) return;
    setProblem(null);
    setPendingSource(source);
    pendingPickRef.current = pickPhotos(source)
      .catch(() => setProblem('pickFailed'))
      .finally(() => {
        pendingPickRef.current = null;
        setPendingSource(null);
      });
  }

  return {
    photos,
    setPhotos,
    addPhotos,
    /** Set until the photos are in the form. A picker closes before it has downloaded them. */
    pendingSource,
    problem,
    isLibraryDenied,
    isFull: remainingCount <= 0,
  };
}
