import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  /** `title` and `message` default to those of a failed database read. */
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({ title, message, onRetry }: Props) {
  const { t } = useTranslation();
  const displayedTitle = title ?? t('common.errors.readTitle');
  useAnnouncement(displayedTitle);
  return (
    <EmptyState
      icon="warning-outline"
      tone="danger"
      title={displayedTitle}
      message={message ?? t('common.errors.readMessage')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
