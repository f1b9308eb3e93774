import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { useToast } from '../../components/ToastProvider';
import { useDeleteBoxes } from '../../hooks/useBoxes';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Returns a function that confirms and deletes boxes, and resolves to whether it deleted them. */
export function useBoxDeletion(): (boxIds: string[], boxName?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const deleteBoxes = useDeleteBoxes();

  return async (boxIds, boxName) => {
    const count = boxIds.length;
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: boxName
        ? t('boxes.deletion.titleNamed', { name: boxName })
        : t('boxes.deletion.title', { count }),
      message: t('boxes.deletion.message', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    try {
      await deleteBoxes.mutateAsync(boxIds);
      showToast(t('boxes.deletion.done', { count }));
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return false;
    }
  };
}
