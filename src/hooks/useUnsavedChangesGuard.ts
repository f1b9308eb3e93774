import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/ConfirmationProvider';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges`.
 * Ignores a removal while `isWriting`, because the navigation that follows the write would act on
 * another screen. Returns a function to call after the write, which allows the next removal.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, isWriting = false): () => void {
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

  usePreventRemove(hasUnsavedChanges || isWriting, async ({ data }) => {
    const isAllowed = isRemovalAllowedRef.current || (!isWriting && (await confirmDiscard()));
    if (isAllowed) navigation.dispatch(data.action);
  });

  return function allowRemoval() {
    isRemovalAllowedRef.current = true;
  };
}
