import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { getSyncErrorKey } from '../getSyncErrorKey';

interface Props {
  label: string;
  /** Shown above the button, which then reads "Retry". */
  error: unknown;
  isLoading: boolean;
  isDisabled?: boolean;
  onSubmit: () => unknown;
}

export function SubmitFooter({ label, error, isLoading, isDisabled, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {error ? <Notice tone="danger" message={t(getSyncErrorKey(error))} /> : null}
      <Button
        label={error ? t('common.retry') : label}
        icon={error ? 'refresh' : undefined}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
