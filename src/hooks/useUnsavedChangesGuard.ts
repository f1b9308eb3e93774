import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/ConfirmationProvider';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges`.
 * Returns a function to call after a save, which lets the next removal through.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isRemovalAllowedRef = useRef(false);

  function confirmDiscard() {
    return requestConfirmation({
      icon: 'create-outline',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isRemovalAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowRemoval() {
    isRemovalAllowedRef.current = true;
  };
}
