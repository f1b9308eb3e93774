import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../../services/ServicesProvider';
import { takeStoredDraft } from './draftStorage';

/** Reopens the Box Editor at launch if the app was destroyed while it was picking a photo. */
export function useDraftRecovery(): void {
  const navigation = useNavigation();
  const { photoPicker, settingsStorage } = useServices();

  const recoverDraft = useEffectEvent(async () => {
    const storedDraft = await takeStoredDraft(settingsStorage);
    if (!storedDraft) return;
    const { target, values } = storedDraft;
    const pendingUris = await photoPicker.getPendingPhotoUris();
    const draft = { ...values, photos: [...values.photos, ...pendingUris.map((uri) => ({ uri }))] };

    if ('boxId' in target) navigation.navigate('EditBox', { ...target, draft });
    else navigation.navigate('NewBox', { ...target, draft });
  });

  useEffect(() => {
    void recoverDraft();
  }, []);
}
