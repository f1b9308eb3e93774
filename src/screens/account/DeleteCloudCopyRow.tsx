import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { ListRow } from '../../components/ListRow';
import { useDeleteCloudCopy } from '../../hooks/useSync';
import { useOutcomeToast } from './useOutcomeToast';

export function DeleteCloudCopyRow() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showOutcome = useOutcomeToast();
  const { mutateAsync: deleteCloudCopy, isPending } = useDeleteCloudCopy();

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      icon: 'cloud-offline-outline',
      title: t('sync.deleteCloudCopy.title'),
      message: t('sync.deleteCloudCopy.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await showOutcome(deleteCloudCopy(), t('sync.deleteCloudCopy.done'));
  }

  return (
    <ListRow
      icon="cloud-offline-outline"
      color="danger"
      title={t(isPending ? 'sync.deleting' : 'sync.deleteCloudCopy.action')}
      isDisabled={isPending}
      onPress={confirmAndDelete}
    />
  );
}
